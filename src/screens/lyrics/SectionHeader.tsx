import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Section, SectionKind } from '@/common/lyricsSchemas';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { LANE_COLOURS } from '@/src/domain/arrangement/lanes';
import { SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

const KIND_COLOURS: Record<SectionKind, string> = {
  verse: LANE_COLOURS[0],
  hook: LANE_COLOURS[1],
  bridge: LANE_COLOURS[2],
  intro: LANE_COLOURS[3],
  outro: LANE_COLOURS[4],
  custom: LANE_COLOURS[7],
};

export function SectionDot({ kind }: { kind: SectionKind }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: KIND_COLOURS[kind] }]} />;
}

type Props = { section: Section; onOpenMenu: (sectionId: string) => void };

export const SectionHeader = memo(function SectionHeader({
  section,
  onOpenMenu,
}: Props): ReactNode {
  return (
    <AppPressable
      accessibilityLabel={`${section.label}, section menu`}
      onPress={() => onOpenMenu(section.id)}
      style={styles.header}
    >
      <SectionDot kind={section.kind} />
      <AppText variant="caption" numberOfLines={1} style={styles.label}>
        {section.label}
      </AppText>
      <Icon icon={ICONS.more} size={20} color="secondaryText" />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
  dot: { width: 9, height: 9, borderRadius: 4.5 },
  label: { flex: 1, fontWeight: '700' },
});
