import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from '@/common/api/auth';
import { requestSignInCode, signIn } from '@/src/actions/cloud/account';
import { showNotice } from '@/src/actions/notices';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';

import { FormField } from './FormField';
import { SignInCard } from './SignInCard';
import { useRequest } from './useRequest';

type Props = { email: string; onChangeEmail: () => void; onSignedIn: () => void };

export function CodeStep({ email, onChangeEmail, onSignedIn }: Props): ReactNode {
  const runtime = useRuntime();
  const [digits, setDigits] = useState('');
  const { isBusy, errorMessage, setErrorMessage, runRequest } = useRequest();

  function submitCode(text: string): Promise<void> {
    return runRequest(async () => {
      const { data: code, error } = codeSchema.safeParse(text);
      if (error) return setErrorMessage(error.issues[0]!.message);
      await signIn(runtime, { email, code });
      onSignedIn();
    });
  }

  async function sendNewCode(): Promise<void> {
    await requestSignInCode(runtime, email);
    setDigits('');
    showNotice(runtime, 'New code sent');
  }

  // The field has no `maxLength`, which would cut a pasted "123 456" before this filter sees it.
  function handleChangeText(text: string): void {
    const nextDigits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (nextDigits === digits) return;
    setDigits(nextDigits);
    setErrorMessage(null);
    if (nextDigits.length === CODE_LENGTH) void submitCode(nextDigits);
  }

  return (
    <SignInCard
      title="Check your e-mail"
      message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
    >
      <FormField
        label={`${CODE_LENGTH}-digit code`}
        errorMessage={errorMessage}
        placeholder={'•'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={digits}
        onChangeText={handleChangeText}
        style={styles.code}
      />
      <PrimaryButton label="Sign in" isBusy={isBusy} onPress={() => submitCode(digits)} />
      <View style={styles.links}>
        <TextButton label="Change e-mail" disabled={isBusy} onPress={onChangeEmail} />
        <TextButton
          label="Send a new code"
          disabled={isBusy}
          onPress={() => runRequest(sendNewCode)}
        />
      </View>
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 26,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -10,
  },
});
