export { ErrorScreen as ErrorBoundary } from '@/src/screens/root/ErrorScreen';
export { RootLayout as default } from '@/src/screens/root/RootLayout';

/** Puts the feed beneath a screen that a link opens, so that going back stays in the app. */
export const unstable_settings = { anchor: 'index' };
