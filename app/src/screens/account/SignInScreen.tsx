import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { EntrancePage } from '../../components/account/EntrancePage';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Row';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSession } from '../../contexts/appContexts';
import { useEntranceForm } from '../../hooks/account/useEntranceForm';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';
import type { SignOutReason } from '../../services/api/client';
import { deviceName } from '../../services/session/deviceName';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  signed_out: 'This device was signed out. Any scores not yet sent are safe, and go once you sign in.',
  account_deleted: 'That account was deleted, and its data is gone from this device.',
};

export function SignInScreen(): ReactNode {
  const session = useSession();
  const reason = useStore(session.state, (state) => (state.status === 'signedOut' ? state.reason : undefined));
  const form = useEntranceForm();
  const signIn = useSubmit(form, async ({ email, password }) =>
    session.signIn(await session.publicApi('POST /auth/login', { body: { email, password, deviceName } })),
  );
  return (
    <EntrancePage title="Sign in" detail={reason && SIGN_OUT_MESSAGES[reason]}>
      <EmailField control={form.control} name="email" onSubmitEditing={signIn.submit} />
      <PasswordField control={form.control} name="password" onSubmitEditing={signIn.submit} />
      <SubmitButton label="Sign in" of={signIn} />
      <Row wrap gap={0} style={{ justifyContent: 'space-around' }}>
        <ActionButton kind="quiet" label="Use a code" onPress={() => go.to('CodeSignIn')} />
        <ActionButton kind="quiet" label="Forgot password?" onPress={() => go.to('ResetPassword')} />
      </Row>
      <AppText type="detail" tone="onSurfaceVariant" align="center">
        New here? GPS and scoring are free.
      </AppText>
      <ActionButton kind="tonal" label="Create account" onPress={() => go.to('SignUp')} />
    </EntrancePage>
  );
}
