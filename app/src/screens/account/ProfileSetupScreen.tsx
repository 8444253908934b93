import { UNNAMED, usualUnits } from '@parlark/rules/golfer';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ProfileFields, profileValuesOf, type ProfileValues } from '../../components/account/ProfileFields';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { dismissNotice, notify } from '../../components/common/feedback';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useAccount } from '../../contexts/appContexts';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useMe } from '../../hooks/useMe';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';

export function ProfileSetupScreen(): ReactNode {
  const [me, { profile }, signOut] = [useMe(), useAccount(), useSignOut()];
  const form = useForm<ProfileValues>({
    defaultValues: {
      ...profileValuesOf(me),
      displayName: me.displayName === UNNAMED ? '' : me.displayName,
      units: usualUnits(getLocales()[0].regionCode),
    },
  });
  const finish = useSubmit(
    form,
    (values) => {
      dismissNotice();
      return profile.update(profileValuesOf(values));
    },
    // Unlike a text field, a choice is not scrolled into view when invalid.
    ({ gender }) => gender && notify('Choose men’s or women’s tees.'),
  );

  return (
    <Page header={<PageHeader isTop title="Set up your profile" />}>
      <AppText type="detail" tone="onSurfaceVariant">
        Signed in as {me.email}. You can change all of this later, under Me.
      </AppText>
      <ProfileFields control={form.control} />
      <Panel flush>
        <MenuRow
          icon="link-variant"
          title="Link an official handicap"
          detail="Optional"
          onPress={() => go.to('OfficialLink')}
        />
      </Panel>
      <SubmitButton label="Let’s play" of={finish} />
      <ActionButton kind="quiet" label="Sign out" onPress={signOut} />
    </Page>
  );
}
