import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Idea } from '@/common/ideaSchema';
import { addTags, removeTag } from '@/src/actions/library/ideaDetails';
import { AppText } from '@/src/components/AppText';
import { Pill } from '@/src/components/Pill';
import { Sheet } from '@/src/components/Sheet';
import { TextButton } from '@/src/components/TextButton';
import { TextField } from '@/src/components/TextField';
import { COMMON_TAGS, listUsedTags, parseTags, suggestTags } from '@/src/domain/library/tags';
import { useRuntime } from '@/src/hooks/useRuntime';
import { listActiveIdeas } from '@/src/state/libraryStore';

const MAX_INPUT_LENGTH = 60;

type Props = { idea: Idea; onClose: () => void };

/** Each change applies at once, and closing the sheet adds what is still in the field. */
export function TagsSheet({ idea, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const [text, setText] = useState('');
  // Read once, so that a tag that was just removed stays among the suggestions.
  const [usedTags] = useState(() => listUsedTags(listActiveIdeas(runtime.libraryStore.getState())));
  const typedTags = parseTags(text);
  const candidates = [...usedTags, ...COMMON_TAGS].filter((tag) => !idea.tags.includes(tag));
  const suggestions = suggestTags(candidates, typedTags.at(-1) ?? '');

  function submitTags(tags: readonly string[]): void {
    addTags(runtime, idea.id, tags);
    setText('');
  }

  function handleClose(): void {
    submitTags(typedTags);
    onClose();
  }

  return (
    <Sheet title="Tags" contentStyle={styles.content} onClose={handleClose}>
      <View style={styles.form}>
        <TextField
          accessibilityLabel="New tag"
          placeholder="New tag"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_INPUT_LENGTH}
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitTags(typedTags)}
          style={styles.field}
        />
        <TextButton
          label="Add"
          disabled={typedTags.length === 0}
          onPress={() => submitTags(typedTags)}
        />
      </View>
      <View style={styles.pills}>
        {idea.tags.map((tag, index) => (
          <Pill
            key={index}
            accessibilityLabel={`Remove #${tag}`}
            label={`#${tag}  ×`}
            isSelected
            onPress={() => removeTag(runtime, idea.id, tag)}
            style={styles.pill}
          />
        ))}
      </View>
      {suggestions.length > 0 && (
        <View>
          <AppText accessibilityRole="header" variant="caption" color="secondaryText">
            Suggestions
          </AppText>
          <View style={styles.pills}>
            {suggestions.map((tag) => (
              <Pill
                key={tag}
                accessibilityLabel={`Add #${tag}`}
                label={`#${tag}`}
                onPress={() => submitTags([...typedTags.slice(0, -1), tag])}
                style={styles.pill}
              />
            ))}
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the field still while the suggestions change.
  content: { gap: 10, minHeight: 280 },
  form: { flexDirection: 'row', gap: 10 },
  field: { flex: 1, minWidth: 0 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  pill: { maxWidth: '100%' },
});
