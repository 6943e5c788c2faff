import 'react-native';

// Properties of react-native-web that Expo's types omit. The phone ignores them.
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
    lang?: string;
    href?: string;
    'aria-current'?: 'page' | 'date';
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
    onKeyDown?: (event: React.KeyboardEvent) => void;
  }

  interface TextProps {
    'aria-level'?: number;
  }

  interface TextStyle {
    fieldSizing?: 'content';
  }
}
