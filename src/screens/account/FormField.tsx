import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type TextInputProps } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { TextField } from '@/src/components/TextField';
import { createThemedStyles } from '@/src/theme/useTheme';

type Props = TextInputProps & { label: string; errorMessage: string | null };

/** A text field between its label and its error. Screen readers announce the error. */
export function FormField({ label, errorMessage, style, ...inputProps }: Props): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="caption" color="secondaryText">
        {label}
      </AppText>
      <TextField
        accessibilityLabel={label}
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, errorMessage !== null && styles.invalidInput, style]}
        {...inputProps}
      />
      {errorMessage !== null && (
        <AppText accessibilityRole="alert" variant="caption" color="destructive">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  input: { minHeight: 50, borderWidth: 1, borderColor: 'transparent' },
  invalidInput: { borderColor: colors.destructive },
}));
