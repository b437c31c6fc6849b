import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sectionKindSchema, type SectionKind } from '@/common/lyricsSchemas';
import { addSection } from '@/src/actions/lyrics/editLyrics';
import { Row } from '@/src/components/Row';
import { Sheet } from '@/src/components/Sheet';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createHeading, SECTION_KIND_LABELS } from '@/src/lyrics/sectionLabels';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { SectionDot } from './SectionHeader';
import { SectionNameDialog } from './SectionNameDialog';

type Props = { onClose: () => void };

export function NewSectionMenu({ onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const sections = useOpenIdea((idea) => idea.sections);
  const [isNaming, setIsNaming] = useState(false);

  function selectKind(kind: SectionKind): void {
    if (kind === 'custom') return setIsNaming(true);
    onClose();
    addSection(runtime, createHeading(kind, sections));
  }

  if (isNaming) {
    return (
      <SectionNameDialog
        title="New Section"
        confirmLabel="Add"
        onSubmit={(label) => addSection(runtime, { kind: 'custom', label })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="New Section" onClose={onClose} contentStyle={styles.content}>
      {sectionKindSchema.options.map((kind) => (
        <Row
          key={kind}
          title={SECTION_KIND_LABELS[kind]}
          accessory={<SectionDot kind={kind} />}
          onPress={() => selectKind(kind)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 4 } });
