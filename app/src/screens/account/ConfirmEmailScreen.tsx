import { CODE } from '@parlark/rules/credentials';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CorrectAddressSheet } from '../../components/account/CorrectAddressSheet';
import { CodeField } from '../../components/account/CredentialFields';
import { ResendCode } from '../../components/account/ResendCode';
import { ActionButton } from '../../components/common/ActionButton';
import { notify } from '../../components/common/feedback';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { StateMessage } from '../../components/common/StateMessage';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useAccount } from '../../contexts/appContexts';
import { useMe } from '../../hooks/useMe';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';

export function ConfirmEmailScreen(): ReactNode {
  const [{ api, profile }, { email, emailConfirmed }] = [useAccount(), useMe()];
  const [isCorrecting, setIsCorrecting] = useState(false);
  const form = useForm({ defaultValues: { code: '' } });
  const { reset } = form;
  // A code, and its error, belong to the address that it was sent to.
  useEffect(() => reset(), [email, reset]);
  const confirm = useSubmit(form, async (body) => {
    await profile.adopt((await api('POST /me/email/confirm', { body })).user);
    notify('Your e-mail is confirmed.');
    go.back();
  });
  const header = <PageHeader title="Confirm your e-mail" />;
  if (emailConfirmed) {
    return (
      <Page header={header}>
        <StateMessage icon="check-circle" title={`${email} is confirmed`} />
      </Page>
    );
  }
  return (
    <Page header={header}>
      <StateMessage
        icon="email-outline"
        title={`We sent a code to ${email}`}
        detail={`A code works for ${CODE.minutes} minutes. Confirming makes sure that you can always get back to your rounds.`}
      />
      <CodeField control={form.control} name="code" onSubmitEditing={confirm.submit} />
      <SubmitButton label="Confirm" of={confirm} />
      <ResendCode send={() => api('POST /me/email/code', {})} />
      <ActionButton kind="quiet" label="Wrong address?" onPress={() => setIsCorrecting(true)} />
      {isCorrecting && <CorrectAddressSheet onClose={() => setIsCorrecting(false)} />}
    </Page>
  );
}
