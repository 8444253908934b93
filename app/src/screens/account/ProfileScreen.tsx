import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ProfileFields, profileValuesOf } from '../../components/account/ProfileFields';
import { askToConfirm, notify, reportFailure } from '../../components/common/feedback';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { useMainAction } from '../../components/Footer/mainAction';
import { useAccount } from '../../contexts/appContexts';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';

export function ProfileScreen(): ReactNode {
  const [{ profile }, navigation] = [useAccount(), useNavigation()];
  const { control, formState, handleSubmit } = useForm({ defaultValues: profileValuesOf(useMe()) });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;

  const save = handleSubmit(async (values) => {
    await profile.update(profileValuesOf(values));
    notify('Profile saved.');
    go.back();
  });
  useMainAction({ label: 'Save', icon: 'check', onPress: () => void save().catch(reportFailure) });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) => {
    void askToConfirm({
      title: 'Leave without saving?',
      message: 'Your changes to your profile will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return (
    <Page header={<PageHeader title="Profile" />}>
      <ProfileFields control={control} />
    </Page>
  );
}
