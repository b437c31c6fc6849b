import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionMenu } from '@/src/components/ActionMenu';
import { ICONS } from '@/src/components/icons';
import { RenameIdeaDialog } from '@/src/components/library/RenameIdeaDialog';
import { RoundButton } from '@/src/components/RoundButton';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { formatBpm } from '@/src/domain/text/formatting';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';

import { EDITOR_ICONS } from './editorIcons';
import { AllTakesSheet } from './takes/AllTakesSheet';
import { TempoSheet } from './TempoSheet';
import { useOpenIdea } from './useOpenIdea';

export function EditorHeader(): ReactNode {
  const goBack = useGoBack();
  const runAction = useExclusiveAction();
  const ideaId = useOpenIdea((idea) => idea.id);
  const name = useOpenIdea((idea) => idea.name);
  const bpm = useOpenIdea((idea) => idea.bpm);
  const timeSignature = useOpenIdea((idea) => idea.timeSignature);
  const takeCount = useOpenIdea((idea) => idea.takes.length);
  const isRecorderBusy = useIsRecorderBusy();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'tempo' | 'takes' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const menuItems = [
    { title: 'Idea Details', icon: ICONS.info, onPress: () => router.push(`/details/${ideaId}`) },
    {
      title: 'Tempo and Count-in',
      icon: EDITOR_ICONS.metronome,
      value: formatBpm(bpm),
      onPress: () => setOverlay('tempo'),
    },
    {
      title: 'All Takes',
      icon: EDITOR_ICONS.takes,
      value: String(takeCount),
      onPress: () => setOverlay('takes'),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={`${formatBpm(bpm)} · ${timeSignature}`}
        titleAction={{
          accessibilityLabel: 'Rename idea',
          disabled: isRecorderBusy,
          onPress: () => setOverlay('rename'),
        }}
        leading={
          <RoundButton
            accessibilityLabel="Close idea"
            icon={ICONS.chevronDown}
            size="small"
            onPress={goBack}
          />
        }
        trailing={
          <>
            <RoundButton
              accessibilityLabel="Export"
              icon={ICONS.share}
              size="small"
              disabled={isRecorderBusy}
              onPress={() => runAction(() => router.push(`/export/${ideaId}`))}
            />
            <RoundButton
              accessibilityLabel="Idea menu"
              icon={ICONS.more}
              size="small"
              disabled={isRecorderBusy}
              onPress={() => setOverlay('menu')}
            />
          </>
        }
      />
      {overlay === 'menu' && <ActionMenu title={name} items={menuItems} onClose={closeOverlay} />}
      {overlay === 'rename' && (
        <RenameIdeaDialog idea={{ id: ideaId, name }} onClose={closeOverlay} />
      )}
      {overlay === 'tempo' && <TempoSheet onClose={closeOverlay} />}
      {overlay === 'takes' && <AllTakesSheet onClose={closeOverlay} />}
    </>
  );
}
