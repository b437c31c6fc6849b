import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { setCountInBars } from '@/src/actions/editor/openIdea';
import { recordNewIdea } from '@/src/actions/recording/recordNewIdea';
import { discardImport, pickAndImportAudio } from '@/src/actions/transfer/audioImport';
import { Card } from '@/src/components/Card';
import { CountInSelector } from '@/src/components/CountInSelector';
import { ICONS } from '@/src/components/icons';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { RecordDisc } from '@/src/components/RecordDisc';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { TempoControl } from '@/src/components/TempoControl';
import { formatBpmValue } from '@/src/domain/text/formatting';
import { DEFAULT_BPM, parseBpm } from '@/src/domain/timing/tempo';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useRuntime } from '@/src/hooks/useRuntime';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';

import { BeatCard } from './BeatCard';
import { HeadphonesHint } from './HeadphonesHint';

export function NewIdeaScreen(): ReactNode {
  const runtime = useRuntime();
  const { deviceStore, importStore, settingsStore } = runtime;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const runAction = useExclusiveAction();
  const isShortWindow = useIsShortWindow();
  const [bpmText, setBpmText] = useState(formatBpmValue(DEFAULT_BPM));
  const [countInBars, selectCountInBars] = useState(settingsStore.getState().defaultCountInBars);
  const isImporting = useStore(importStore, (state) => state.status === 'importing');
  const isDenied = useStore(deviceStore, (state) => state.microphonePermission === 'denied');
  const isBpmEditedDuringImport = useRef(false);
  const bpm = parseBpm(bpmText);

  useEffect(() => () => discardImport(runtime), [runtime]);

  function editBpm(text: string): void {
    isBpmEditedDuringImport.current = true;
    setBpmText(text);
  }

  async function chooseBeat(): Promise<void> {
    isBpmEditedDuringImport.current = false;
    const staged = await pickAndImportAudio(runtime);
    // The picker can still be copying a file when the user leaves.
    if (staged && !navigation.isFocused()) discardImport(runtime);
    else if (staged?.detectedBpm && !isBpmEditedDuringImport.current) {
      setBpmText(formatBpmValue(staged.detectedBpm));
    }
  }

  async function recordIdea(): Promise<void> {
    if (bpm === null) return;
    const ideaId = await recordNewIdea(runtime, { bpm, countInBars });
    if (ideaId === null) return;
    setCountInBars(runtime, countInBars);
    router.replace(`/idea/${ideaId}`);
  }

  return (
    <Screen background="groupedBackground">
      <ScreenHeader
        title="New Idea"
        leading={
          <RoundButton
            accessibilityLabel="Close"
            icon={ICONS.close}
            size="small"
            onPress={goBack}
          />
        }
      />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.form, isShortWindow && styles.compactForm]}
        >
          <MicrophoneDeniedBanner />
          <BeatCard onChoose={() => runAction(chooseBeat)} />
          <Card title="Tempo" style={styles.tempo}>
            <TempoControl bpmText={bpmText} onChange={editBpm} />
          </Card>
          <Card title="Count-in" style={styles.countIn}>
            <CountInSelector value={countInBars} onChange={selectCountInBars} />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
      <View style={styles.footer}>
        <HeadphonesHint />
        <RecordDisc
          accessibilityLabel="REC"
          glyph="rec"
          disabled={bpm === null || isImporting || isDenied}
          onPress={() => runAction(recordIdea)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  form: {
    alignSelf: 'center',
    gap: 18,
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  compactForm: { gap: 8, paddingTop: 0 },
  tempo: { padding: 12 },
  countIn: { paddingHorizontal: 10, paddingVertical: 4 },
  footer: { alignItems: 'center', gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
});
