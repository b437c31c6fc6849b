import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { LIBRARY_ICONS } from '@/src/components/library/libraryIcons';
import { RoundButton } from '@/src/components/RoundButton';
import { TextField } from '@/src/components/TextField';
import { SIZES } from '@/src/theme/metrics';

export type QueryProps = { query: string; onChangeQuery: (query: string) => void };

export function SearchField({ query, onChangeQuery }: QueryProps): ReactNode {
  return (
    <View style={styles.container}>
      <TextField
        accessibilityLabel="Search ideas"
        placeholder="Name, #tag, place or lyrics"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={LIBRARY_ICONS.search} size={21} color="secondaryText" />
      </View>
      {query !== '' && (
        <RoundButton
          accessibilityLabel="Clear search"
          icon={{ ios: 'xmark.circle.fill', android: 'cancel' }}
          iconSize={20}
          variant="plain"
          color="secondaryText"
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: SIZES.touchTarget },
  icon: { position: 'absolute', left: 11, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
