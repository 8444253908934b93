import { CODE } from '@parlark/rules/credentials';
import { useEffect, useState, type ReactNode } from 'react';
import { CodeField, EmailField, PasswordField } from '../../components/account/CredentialFields';
import { EntrancePage } from '../../components/account/EntrancePage';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ResendCode } from '../../components/account/ResendCode';
import { ActionButton } from '../../components/common/ActionButton';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSession } from '../../contexts/appContexts';
import { useEntranceForm } from '../../hooks/account/useEntranceForm';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';
import { ApiError } from '../../services/api/errors';
import { deviceName } from '../../services/session/deviceName';

function MailedCodeSteps({ title, isReset }: { title: string; isReset: boolean }): ReactNode {
  const session = useSession();
  const form = useEntranceForm();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [needsPassword, setNeedsPassword] = useState(isReset);
  const sendCode = (email: string): Promise<unknown> =>
    session.publicApi('POST /auth/code/request', { body: { email } });

  const request = useSubmit(form, ({ email }) => sendCode(email).then(() => setSentTo(email.trim())));
  const verify = useSubmit(form, async ({ email, code, password }) => {
    const body = { email, code, deviceName, password: needsPassword ? password : undefined };
    const signedIn = await session.publicApi('POST /auth/code/verify', { body }).catch((error: unknown) => {
      if (error instanceof ApiError && error.fields.password) setNeedsPassword(true);
      throw error;
    });
    await session.signIn(signedIn);
  });

  // A submitted form validates on every change, which would mark the code as invalid from its first digit.
  const { reset, getValues } = form;
  useEffect(() => {
    if (sentTo !== null) reset({ email: getValues('email'), code: '', password: '' });
  }, [sentTo, reset, getValues]);

  function changeAddress(): void {
    setSentTo(null);
    setNeedsPassword(isReset);
  }

  if (sentTo === null) {
    return (
      <EntrancePage title={title} detail={`We’ll e-mail you a ${CODE.digits}-digit code.`}>
        <EmailField control={form.control} name="email" onSubmitEditing={request.submit} />
        <SubmitButton label="Send code" of={request} />
        <ActionButton kind="quiet" label="Back to sign in" onPress={() => go.backTo('SignIn')} />
        {!isReset && <LegalLinks above="If you’re new, this creates your account, and you accept the terms." />}
      </EntrancePage>
    );
  }
  return (
    <EntrancePage
      title="Check your e-mail"
      detail={`We sent a code to ${sentTo}. It works for ${CODE.minutes} minutes.`}
    >
      <CodeField autoFocus control={form.control} name="code" onSubmitEditing={verify.submit} />
      {needsPassword && (
        <PasswordField
          isNew
          label="New password"
          control={form.control}
          name="password"
          onSubmitEditing={verify.submit}
        />
      )}
      <SubmitButton label={needsPassword ? 'Set password and sign in' : 'Sign in'} of={verify} />
      <ResendCode send={() => sendCode(sentTo)} />
      <ActionButton kind="quiet" label="Use another address" onPress={changeAddress} />
    </EntrancePage>
  );
}

export function CodeSignInScreen(): ReactNode {
  return <MailedCodeSteps title="Sign in with a code" isReset={false} />;
}

export function ResetPasswordScreen(): ReactNode {
  return <MailedCodeSteps title="Reset your password" isReset />;
}
