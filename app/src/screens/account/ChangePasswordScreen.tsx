import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeField, PasswordField } from '../../components/account/CredentialFields';
import { ResendCode } from '../../components/account/ResendCode';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { notify } from '../../components/common/feedback';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';

export function ChangePasswordScreen(): ReactNode {
  const [{ api, profile }, { email }] = [useAccount(), useMe()];
  const [isByCode, setIsByCode] = useState(false);
  const form = useForm({ defaultValues: { currentPassword: '', code: '', password: '' } });
  const sendCode = (): Promise<unknown> => api('POST /auth/code/request', { body: { email } });
  const switchToCode = useAction(async () => {
    await sendCode();
    // Clears the errors and the submitted state of an attempt by password.
    form.reset(form.getValues());
    setIsByCode(true);
  });

  const change = useSubmit(form, async ({ currentPassword, code, password }) => {
    if (isByCode) await profile.adopt((await api('POST /me/password/reset', { body: { code, password } })).user);
    else await api('PUT /me/password', { body: { currentPassword, password } });
    notify('Password changed. Your other devices are signed out.');
    go.back();
  });

  return (
    <Page header={<PageHeader title="Change password" />}>
      <AppText type="detail" tone="onSurfaceVariant">
        {isByCode
          ? `Enter the code we sent to ${email}.`
          : 'A new password signs out your other devices and your watch.'}
      </AppText>
      {isByCode ? (
        <CodeField control={form.control} name="code" />
      ) : (
        <PasswordField label="Current password" control={form.control} name="currentPassword" />
      )}
      <PasswordField
        isNew
        label="New password"
        control={form.control}
        name="password"
        onSubmitEditing={change.submit}
      />
      <SubmitButton label="Change password" of={change} />
      {isByCode ? (
        <ResendCode send={sendCode} />
      ) : (
        <ActionButton
          kind="quiet"
          label="Forgot it, or never had one?"
          busy={switchToCode.isPending}
          onPress={switchToCode.mutate}
        />
      )}
    </Page>
  );
}
