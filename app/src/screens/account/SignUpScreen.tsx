import type { ReactNode } from 'react';
import { EmailField, PasswordField } from '../../components/account/CredentialFields';
import { EntrancePage } from '../../components/account/EntrancePage';
import { LegalLinks } from '../../components/account/LegalLinks';
import { ActionButton } from '../../components/common/ActionButton';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useSession } from '../../contexts/appContexts';
import { useEntranceForm } from '../../hooks/account/useEntranceForm';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';
import { deviceName } from '../../services/session/deviceName';

export function SignUpScreen(): ReactNode {
  const session = useSession();
  const form = useEntranceForm();
  const signUp = useSubmit(form, async ({ email, password }) =>
    session.signIn(await session.publicApi('POST /auth/signup', { body: { email, password, deviceName } })),
  );
  return (
    <EntrancePage title="Create your account">
      <EmailField control={form.control} name="email" onSubmitEditing={signUp.submit} />
      <PasswordField isNew control={form.control} name="password" onSubmitEditing={signUp.submit} />
      <SubmitButton label="Create account" of={signUp} />
      <ActionButton kind="tonal" label="I have an account" onPress={() => go.backTo('SignIn')} />
      <LegalLinks above="By creating an account you accept the terms." />
    </EntrancePage>
  );
}
