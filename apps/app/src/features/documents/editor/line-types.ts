import Banknote from 'lucide-react-native/icons/banknote';
import Heading from 'lucide-react-native/icons/heading';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Type from 'lucide-react-native/icons/type';

export const LINE_TYPES = [
  { type: 'item', icon: ListPlus },
  { type: 'lumpSum', icon: Banknote },
  { type: 'heading', icon: Heading },
  { type: 'text', icon: Type },
] as const;
