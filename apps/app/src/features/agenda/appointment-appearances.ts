import type { Appointment } from '@craftsman/domain/records/appointment';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Ruler from 'lucide-react-native/icons/ruler';
import type { BadgeAppearance } from '../../ui/badge';

export const APPOINTMENT_APPEARANCES: Record<Appointment['type'], BadgeAppearance> = {
  site: { tone: 'info', icon: HardHat },
  quoteVisit: { tone: 'warning', icon: Ruler },
  job: { tone: 'success', icon: Hammer },
  deadline: { tone: 'danger', icon: Flag },
};
