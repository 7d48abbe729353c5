import 'react-native';

// What react-native-web passes on to the page. Phones ignore these.
declare module 'react-native' {
  interface ViewProps {
    href?: string;
    dataSet?: Record<string, unknown>;
    onKeyDown?(event: React.KeyboardEvent<HTMLElement>): void;
    'aria-activedescendant'?: string;
    'aria-controls'?: string;
    'aria-current'?: 'page' | boolean;
    'aria-describedby'?: string;
    'aria-haspopup'?: 'menu' | 'listbox' | 'dialog';
    'aria-invalid'?: boolean;
    'aria-rowcount'?: number;
    'aria-rowindex'?: number;
    'aria-sort'?: 'ascending' | 'descending';
  }

  interface TextProps {
    'aria-level'?: number;
  }
}
