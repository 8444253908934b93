import type { RoundLinks } from '@parlark/contract/groups';
import { formatCode } from '@parlark/rules/group/inviteCode';
import type { Round } from '@parlark/rules/round/types';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { useAccount, useServices } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { formatClock, formatDayOf } from '../../utils/clockTime';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { notify, reportFailure } from '../common/feedback';
import { Loaded } from '../common/Loaded';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { QrCode } from './QrCode';

const KINDS = {
  invite: {
    title: 'Invite to this round',
    pitch: 'Join my round',
    revoke: 'Revoke this invite',
    pathOf: ({ invite }: RoundLinks) => `/join/${invite?.code}`,
  },
  'view-link': {
    title: 'Share the leaderboard',
    pitch: 'Follow our round',
    revoke: 'Stop sharing',
    pathOf: ({ viewToken }: RoundLinks) => `/live/${viewToken}`,
  },
};

export type LinkKind = keyof typeof KINDS;

function LinkActions({ url, message }: { url: string; message: string }): ReactNode {
  const copy = useAction(async () =>
    notify((await setStringAsync(url)) ? 'Link copied.' : 'Select the link to copy it.'),
  );
  const share = useAction(() => Share.share({ message: `${message} ${url}` }), {
    // A browser reports closing its share sheet as a failure.
    onError: (error) => error.name !== 'AbortError' && reportFailure(error),
  });
  return (
    <Row>
      {(Platform.OS !== 'web' || 'share' in navigator) && (
        <Fill>
          <ActionButton icon="share-variant" label="Send" onPress={share.mutate} />
        </Fill>
      )}
      <Fill>
        <ActionButton kind="tonal" icon="content-copy" label="Copy link" onPress={copy.mutate} />
      </Fill>
    </Row>
  );
}

/** Makes the round's invite or view-only link, if it has none, and offers every way to pass it on. */
export function LinkSheet({ kind, round, onClose }: { kind: LinkKind; round: Round; onClose: () => void }): ReactNode {
  const { api, outbox } = useAccount();
  const { serverUrl } = useServices();
  const { title, pitch, revoke: revokeLabel, pathOf } = KINDS[kind];
  const input = { params: { id: round.id } };
  const made = useQuery({
    queryKey: [kind, round.id],
    // A round that was started a moment ago may still be on its way.
    queryFn: () => outbox.flush().then(() => api(`POST /rounds/:id/${kind}`, input)),
    gcTime: 0,
  });
  const revoke = useAction(async () => {
    await api(`DELETE /rounds/:id/${kind}`, input);
    onClose();
    notify('That link no longer works.');
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded from={made}>
        {(links) => {
          const url = serverUrl + pathOf(links);
          const invite = kind === 'invite' ? links.invite : null;
          return (
            <>
              <AppText type="detail" tone="onSurfaceVariant">
                {invite
                  ? `Partners scan it with their camera, with nothing to install, and can claim a guest’s card. Expires ${formatDayOf(invite.expiresAt)}, ${formatClock(invite.expiresAt)}.`
                  : 'Anyone with the link can follow names and scores. They cannot change anything, or see where you are.'}
              </AppText>
              <QrCode text={url} label="QR code of the link" />
              {invite && (
                <AppText type="figureLarge" align="center" selectable>
                  {formatCode(invite.code)}
                </AppText>
              )}
              <AppText type="caption" tone="onSurfaceVariant" align="center" selectable>
                {url}
              </AppText>
              <LinkActions url={url} message={`${pitch} at ${round.courseName} on Parlark:`} />
              <ActionButton kind="danger" label={revokeLabel} busy={revoke.isPending} onPress={revoke.mutate} />
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
