import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Screen } from './Screen';

/** The scroll offsets between which the small title replaces the large one. */
const TITLE_FADE_OFFSETS = [28, 44];

type Props = { title: string; trailing?: ReactNode; children: ReactNode };

/** A pushed screen of grouped rows: a back button, a large title, and content that scrolls. */
export function LargeTitleScreen({ title, trailing, children }: Props): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], 'clamp'),
  }));

  return (
    <Screen background="groupedBackground" hasBottomInset={false}>
      <View style={[styles.column, styles.bar]}>
        <Animated.View aria-hidden style={[styles.smallTitle, fadeStyle]}>
          <AppText variant="headline" isCompact>
            {title}
          </AppText>
        </Animated.View>
        <BackButton />
        {trailing}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Animated.ScrollView
          onScroll={handleScroll}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}
        >
          <AppText accessibilityRole="header" variant="largeTitle" isCompact style={styles.title}>
            {title}
          </AppText>
          {children}
        </Animated.ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', height: 52 },
  smallTitle: { position: 'absolute', left: 96, right: 96, alignItems: 'center' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 20 },
  title: { marginBottom: -8 },
});
