import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/src/components/ToastHost';
import { PaywallPresenter } from '@/src/screens/paywall/PaywallPresenter';
import { IncomingFileOpener } from '@/src/screens/transfer/IncomingFileOpener';
import { TransferDialogHost } from '@/src/screens/transfer/TransferDialogHost';
import { MOTION_DURATION_MS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

/** Routes that slide up and have a close button. Every other route is pushed from the side. */
const SLIDE_UP_ROUTE_NAMES = ['new-idea', 'paywall', 'details/[id]', 'idea/[id]', 'export/[id]'];

// Not a native modal, which would cover the toasts on iOS. The swipe back is off because it would
// compete with horizontal drags.
const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: MOTION_DURATION_MS,
  gestureEnabled: false,
};

/** expo-router provides the safe area context around this layout. */
export function RootLayout(): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: styles.root,
          ...(SLIDE_UP_ROUTE_NAMES.includes(route.name) && SLIDE_UP_OPTIONS),
        })}
      />
      <PaywallPresenter />
      <IncomingFileOpener />
      <TransferDialogHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
