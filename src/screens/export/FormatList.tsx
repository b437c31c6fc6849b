import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { ProBadge } from '@/src/components/ProBadge';
import { Row, type RowProps } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { findRequiredFeature } from '@/src/domain/entitlement';
import { EXPORT_FORMATS, EXPORT_KINDS, type ExportKind } from '@/src/export/exportFormats';
import type { ExportOptions } from '@/src/export/ExportRequest';
import type { FormatDefinition } from '@/src/export/FormatDefinition';
import { useIsProLocked } from '@/src/hooks/useEntitlement';

import { VideoFormatCard } from './video/VideoFormatCard';

type Props = {
  idea: Idea;
  options: ExportOptions;
  selectedKind: ExportKind;
  /** Disables every format but the selected one. */
  disabled: boolean;
  onSelect: (kind: ExportKind) => void;
};

export function FormatList({ idea, options, selectedKind, disabled, onSelect }: Props): ReactNode {
  const isProLocked = useIsProLocked();

  function renderFormat(kind: ExportKind): ReactNode {
    const format = EXPORT_FORMATS[kind];
    const hasContent = format.hasContent(idea);
    const isSelected = kind === selectedKind;
    const radioProps = {
      accessibilityRole: 'radio',
      'aria-checked': isSelected,
      title: format.title,
      subtitle: hasContent ? format.getSummary(idea, options) : format.emptyHint,
      disabled: !hasContent || (disabled && !isSelected),
      onPress() {
        if (!isSelected) onSelect(kind);
      },
    } satisfies RowProps;

    if (format.videoShape) {
      return <VideoFormatCard key={kind} idea={idea} shape={format.videoShape} {...radioProps} />;
    }
    const isLocked = isProLocked && findRequiredFeature({ kind, mastered: false }) !== null;
    const checkMark = isSelected && <Icon icon={ICONS.check} size={22} color="accent" />;
    return (
      <Row
        key={kind}
        accessibilityLabel={`${format.title}, ${radioProps.subtitle}${isLocked ? ', Pro' : ''}`}
        icon={format.icon}
        accessory={isLocked ? <ProBadge /> : checkMark}
        {...radioProps}
      />
    );
  }

  function renderGroup(group: FormatDefinition['group']): ReactNode {
    return EXPORT_KINDS.filter((kind) => EXPORT_FORMATS[kind].group === group).map(renderFormat);
  }

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Format" style={styles.groups}>
      <RowGroup title="Audio">{renderGroup('audio')}</RowGroup>
      <Card title="Video" style={styles.videoCards}>
        {renderGroup('video')}
      </Card>
      <RowGroup title="Share the idea">{renderGroup('idea')}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: 12 },
  videoCards: { flexDirection: 'row', gap: 12, backgroundColor: 'transparent' },
});
