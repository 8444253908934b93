import type { Round } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useServer } from '../../hooks/useServer';
import { MenuRow } from '../common/MenuRow';
import { Tag } from '../common/Tag';
import { LinkSheet, type LinkKind } from './LinkSheet';

/** The owner's two ways to let others in: to play, and to watch. */
export function LinkRows({ round }: { round: Round }): ReactNode {
  const [kind, setKind] = useState<LinkKind | null>(null);
  const isOwner = round.ownerId === useAccount().userId;
  const enabled = isOwner && round.revision > 0 && kind === null;
  const links = useServer('GET /rounds/:id/links', { params: { id: round.id } }, { enabled }).data;
  if (!isOwner) return null;
  return (
    <>
      <MenuRow
        icon="qrcode"
        title="Invite to this round"
        detail="By QR code, link or short code"
        end={links?.invite ? <Tag label="On" /> : null}
        onPress={() => setKind('invite')}
      />
      <MenuRow
        icon="share-variant"
        title="Share the leaderboard"
        detail="A view-only link for anyone"
        end={links?.viewToken ? <Tag label="On" /> : null}
        onPress={() => setKind('view-link')}
      />
      {kind && <LinkSheet kind={kind} round={round} onClose={() => setKind(null)} />}
    </>
  );
}
