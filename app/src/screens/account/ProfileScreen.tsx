import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ProfileFields, profileValuesOf } from '../../components/account/ProfileFields';
import { notify, reportFailure } from '../../components/common/feedback';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { useMainAction } from '../../components/footer/mainAction';
import { useAccount } from '../../contexts/appContexts';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';

export function ProfileScreen(): ReactNode {
  const { profile } = useAccount();
  const { control, formState, handleSubmit } = useForm({ defaultValues: profileValuesOf(useMe()) });
  const markSaved = useConfirmLeaving(formState.isDirty, 'Your changes to your profile will be lost.');

  const save = handleSubmit(async (values) => {
    await profile.update(profileValuesOf(values));
    markSaved();
    notify('Profile saved.');
    go.back();
  });
  useMainAction({ label: 'Save', icon: 'check', onPress: () => void save().catch(reportFailure) });

  return (
    <Page header={<PageHeader title="Profile" />}>
      <ProfileFields control={control} />
    </Page>
  );
}
