import type { ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/src/domain/units';
import { TRANSITION_TIMING, useEntranceProgress } from '@/src/hooks/useEntranceProgress';
import { RADII, READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { ICONS } from './icons';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { ScreenHeader } from './ScreenHeader';

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

type Props = {
  title: string;
  subtitle?: string;
  /** Called once the sheet has slid out. The parent then unmounts it. */
  onClose: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A bottom sheet that is shown while it is mounted. It fits its content, which scrolls if needed. */
export function Sheet({ title, subtitle, onClose, contentStyle, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const height = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() }],
  }));

  const dismissSheet = (): void => {
    'worklet';
    progress.set(
      withTiming(0, TRANSITION_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => progress.set(clampValue(1 - translationY / height.get(), 0, 1)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
      else progress.set(withTiming(1, TRANSITION_TIMING));
    });

  return (
    <Overlay progress={progress} onRequestClose={dismissSheet} onScrimPress={dismissSheet}>
      <View style={[styles.frame, { paddingTop: insets.top + SCREEN_MARGIN }]}>
        <Animated.View
          style={[styles.sheet, slideStyle]}
          onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <ScreenHeader
                title={title}
                subtitle={subtitle}
                trailing={
                  <RoundButton
                    accessibilityLabel="Close"
                    icon={ICONS.close}
                    size="small"
                    onPress={dismissSheet}
                  />
                }
              />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: 2.5,
    backgroundColor: colors.track,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
}));
