import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { askToConfirm, notify } from '../../components/common/feedback';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { useAccount, useSession } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useIsPro, useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';

export function DeleteAccountScreen(): ReactNode {
  const [session, { api, storage }, { email }, isPro] = [useSession(), useAccount(), useMe(), useIsPro()];
  const erase = useAction(async () => {
    const isConfirmed = await askToConfirm({
      title: 'Delete your account?',
      message: `Everything held for ${email} will be erased. This cannot be undone.`,
      confirmLabel: 'Delete for good',
      danger: true,
    });
    if (!isConfirmed) return;
    await api('DELETE /me', {});
    // Erased directly, since a request refused meanwhile may have ended the session already.
    await session.end('keep');
    await storage.erase();
    notify('Your account is deleted.');
  });

  return (
    <Page header={<PageHeader title="Delete account" />}>
      <Panel flush>
        <MenuRow
          icon="delete-outline"
          title="What goes"
          detail="Your profile, rounds, handicap, stats, shots, trophies, friends and messages. Every device is signed out at once, and phones that were still signed in are cleared when they next have a signal."
        />
        <MenuRow
          icon="account-group"
          title="What stays"
          detail="Your strokes in rounds with others, without your name, so that their games still add up. Scores already sent to an official handicap stay there."
        />
      </Panel>
      {isPro && (
        <Panel flush tone="notice">
          <MenuRow
            icon="alert-circle-outline"
            title="Cancel Pro first"
            detail="Deleting your account doesn’t stop the store from billing you."
            onPress={() => go.to('Upgrade')}
          />
        </Panel>
      )}
      <ActionButton
        kind="outlined"
        icon="download"
        label="Export your data first"
        onPress={() => go.to('ExportData')}
      />
      <ActionButton kind="danger" label="Delete my account" busy={erase.isPending} onPress={erase.mutate} />
    </Page>
  );
}
