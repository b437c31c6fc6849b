import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/src/theme/useTheme';

type Props = {
  background?: 'background' | 'groupedBackground' | 'surface';
  /** False where the content scrolls under the home indicator and adds that inset itself. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

/** The root view of a screen. It keeps its children inside the safe area. */
export function Screen({
  background = 'background',
  hasBottomInset = true,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
    paddingLeft: insets.left,
    backgroundColor: colors[background],
  };
  return <View style={style}>{children}</View>;
}
