import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../contexts/appContexts';
import { useMe } from '../../hooks/useMe';
import { useSubmit } from '../../hooks/useSubmit';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { EmailField, PasswordField } from './CredentialFields';

export function CorrectAddressSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { api, profile } = useAccount();
  const form = useForm({ defaultValues: { email: useMe().email, password: '' } });
  const correct = useSubmit(form, async (body) => {
    await profile.adopt((await api('PUT /me/email', { body })).user);
    onClose();
  });
  return (
    <Sheet title="Correct your address" onClose={onClose}>
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" onSubmitEditing={correct.submit} />
      <SubmitButton label="Send a code there" of={correct} />
    </Sheet>
  );
}
