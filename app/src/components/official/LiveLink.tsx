import { formatHandicap } from '@parlark/rules/format';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import type { HandicapLink } from '@parlark/rules/official/types';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useOfficialLink } from '../../hooks/handicap/useOfficialLink';
import { useAction } from '../../hooks/useAction';
import { openApprovalPage } from '../../services/official/openApprovalPage';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { askToConfirm } from '../common/feedback';
import { HeroPanel } from '../common/HeroPanel';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { HeadlineNote } from '../handicap/HeadlineFigure';
import { describeLink } from './describeLink';

const APPROVAL_POLL_MS = 10_000;

function OfficialIndex({ link: { system, index } }: { link: HandicapLink }): ReactNode {
  const { name } = PLATFORMS[system];
  return (
    <HeroPanel>
      <AppText type="detail" tone="onHeader">
        Official index · {name}
      </AppText>
      <AppText type={index === null ? 'figureLarge' : 'figureHero'} tone="onHeader">
        {index === null ? 'None yet' : formatHandicap(index)}
      </AppText>
      <HeadlineNote>Post on a finished round sends it to {name}, which revises your index overnight.</HeadlineNote>
    </HeroPanel>
  );
}

/** A link that is active, or waiting for the golfer's approval. */
export function LiveLink({ link }: { link: HandicapLink }): ReactNode {
  const { api } = useAccount();
  const { refetch } = useOfficialLink();
  const { name } = PLATFORMS[link.system];
  const { approvalUrl } = link;
  const isPending = link.status === 'pending';

  async function syncNow(): Promise<null> {
    await api('POST /official/link/sync', {}).finally(refetch);
    return null;
  }
  const isWatching = useIsFocused() && isPending;
  useQuery({ queryKey: ['approval'], queryFn: syncNow, enabled: isWatching, refetchInterval: APPROVAL_POLL_MS });
  const sync = useAction(syncNow);
  const approve = useAction(openApprovalPage);
  const unlink = useAction(
    async () => {
      const message = `Scores already posted stay on your ${name} record. New ones stay in Parlark.`;
      const question = { title: `Unlink ${name}?`, message, confirmLabel: 'Unlink', danger: true };
      if (isPending || (await askToConfirm(question))) await api('DELETE /official/link', {});
    },
    { refreshes: ['GET /official/link'] },
  );

  return (
    <>
      {!isPending && <OfficialIndex link={link} />}
      <Panel flush tone={isPending ? 'notice' : 'surface'}>
        <MenuRow {...describeLink(link)} />
      </Panel>
      {approvalUrl && (
        <ActionButton icon="open-in-new" label={`Open ${name}`} onPress={() => approve.mutate(approvalUrl)} />
      )}
      <ActionButton
        kind="tonal"
        icon="sync"
        label={isPending ? 'I have approved it' : 'Sync now'}
        busy={sync.isPending}
        onPress={sync.mutate}
      />
      <ActionButton kind="danger" label={isPending ? 'Cancel the request' : `Unlink ${name}`} onPress={unlink.mutate} />
    </>
  );
}
