import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ProfileCard } from '../../components/account/ProfileCard';
import { UNIT_OPTIONS } from '../../components/account/ProfileFields';
import { reportFailure } from '../../components/common/feedback';
import { LabelledChoice } from '../../components/common/LabelledChoice';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { ClubAdviceSwitch } from '../../components/shots/ClubAdviceSwitch';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { chooseTheme, chosenTheme } from '../../services/storage/appearance';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function Preferences(): ReactNode {
  const [{ profile }, { store }] = [useAccount(), useServices()];
  return (
    <Panel>
      <LabelledChoice
        label="Distances"
        options={UNIT_OPTIONS}
        value={useMe().units}
        onChange={(units) => void profile.update({ units }).catch(reportFailure)}
      />
      <LabelledChoice
        label="Theme"
        options={THEME_OPTIONS}
        value={useStore(chosenTheme)}
        onChange={(theme) => void chooseTheme(store, theme).catch(reportFailure)}
      />
    </Panel>
  );
}

function Menu({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Panel flush>{children}</Panel>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const [isPro, signOut] = [useIsPro(), useSignOut()];
  return (
    <Page header={<PageHeader isTop title="Me" />}>
      <ProfileCard />
      <Panel flush>
        <MenuRow
          icon="crown"
          title="Parlark Pro"
          detail={isPro ? 'Manage your subscription' : 'Green maps, every game, no ads'}
          onPress={() => go.to('Upgrade')}
        />
      </Panel>
      <Preferences />
      <Menu title="Your golf">
        <MenuRow icon="link-variant" title="Official handicap" onPress={() => go.to('OfficialLink')} />
        <MenuRow icon="bag-personal-outline" title="Your bag" onPress={() => go.to('Bag')} />
        <ClubAdviceSwitch />
        <MenuRow icon="map-outline" title="Downloaded courses" onPress={() => go.to('Downloads')} />
        <MenuRow icon="watch" title="Watch" onPress={() => go.to('Watch')} />
      </Menu>
      <Menu title="Account">
        <MenuRow icon="bell-outline" title="Notifications" onPress={() => go.to('Notifications')} />
        <MenuRow icon="account-cancel" title="Blocked golfers" onPress={() => go.to('Blocked')} />
        <MenuRow icon="key-variant" title="Change password" onPress={() => go.to('ChangePassword')} />
        <MenuRow icon="cellphone" title="Signed-in devices" onPress={() => go.to('Devices')} />
        <MenuRow icon="logout" title="Sign out" end={false} onPress={signOut} />
      </Menu>
      <Menu title="Your data">
        <MenuRow icon="upload" title="Bring your history" onPress={() => go.to('ImportHistory')} />
        <MenuRow icon="download" title="Export your data" onPress={() => go.to('ExportData')} />
        <MenuRow danger icon="delete-outline" title="Delete account" onPress={() => go.to('DeleteAccount')} />
      </Menu>
      <Menu title="Small print">
        <MenuRow icon="information-outline" title="About and credits" onPress={() => go.to('About')} />
        <MenuRow icon="shield-lock-outline" title="Privacy" onPress={() => go.to('Privacy')} />
        <MenuRow icon="file-document-outline" title="Terms" onPress={() => go.to('Terms')} />
      </Menu>
    </Page>
  );
}
