import { useState, type ReactNode } from 'react';

import { emailSchema } from '@/common/api/auth';
import { requestSignInCode } from '@/src/actions/cloud/account';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { useRuntime } from '@/src/hooks/useRuntime';

import { FormField } from './FormField';
import { SignInCard } from './SignInCard';
import { useRequest } from './useRequest';

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: Props): ReactNode {
  const runtime = useRuntime();
  const [text, setText] = useState(initialEmail);
  const { isBusy, errorMessage, setErrorMessage, runRequest } = useRequest();

  async function sendCode(): Promise<void> {
    const { data: email, error } = emailSchema.safeParse(text);
    if (error) return setErrorMessage(error.issues[0]!.message);
    await requestSignInCode(runtime, email);
    onCodeSent(email);
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  return (
    <SignInCard title="Sign in or sign up" message="No password. We e-mail you a code.">
      <FormField
        label="E-mail"
        errorMessage={errorMessage}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        returnKeyType="send"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={() => runRequest(sendCode)}
      />
      <PrimaryButton label="Send code" isBusy={isBusy} onPress={() => runRequest(sendCode)} />
    </SignInCard>
  );
}
