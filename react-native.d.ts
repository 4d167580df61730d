import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Keeps a browser's keyboard focus out of a view that has `aria-hidden`. Phones ignore it. */
    inert?: boolean;
  }
}
