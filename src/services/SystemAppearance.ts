export interface SystemAppearance {
  /** Applies to what the system draws for the app, such as the keyboard and the status bar. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
