import type { RouteReply } from '@parlark/contract/routes';
import { useEffect, type ReactNode } from 'react';
import { AppText } from '../../components/common/AppText';
import { Loaded, Spinner } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { describeLink } from '../../components/official/describeLink';
import { LinkForm } from '../../components/official/LinkForm';
import { LiveLink } from '../../components/official/LiveLink';
import { useAccount } from '../../contexts/appContexts';
import { useOfficialLink } from '../../hooks/handicap/useOfficialLink';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';

function LinkState({ link, available }: RouteReply<'GET /official/link'>): ReactNode {
  if (link?.status === 'linked' || link?.status === 'pending') return <LiveLink link={link} />;
  return (
    <>
      {link ? (
        <Panel flush tone="notice">
          <MenuRow {...describeLink(link)} />
        </Panel>
      ) : (
        <AppText type="detail" tone="onSurfaceVariant">
          Link the record that your club keeps, to see your official index here and post to it with one tap.
        </AppText>
      )}
      <LinkForm last={link} available={available} />
    </>
  );
}

export function OfficialLinkScreen({ code, state }: { code?: string; state?: string }): ReactNode {
  const { api } = useAccount();
  const official = useOfficialLink();
  const { mutate: handIn, isPending } = useAction(
    async (body: { code: string | null; state: string }) => {
      await api('POST /official/link/approval', { body });
      // Takes the spent code out of the address bar.
      go.replace('OfficialLink');
    },
    { refreshes: ['GET /official/link'] },
  );
  useEffect(() => {
    if (state) handIn({ code: code || null, state });
  }, [code, state, handIn]);

  return (
    <Page header={<PageHeader title="Official handicap" />}>
      {isPending ? <Spinner /> : <Loaded from={official}>{(reply) => <LinkState {...reply} />}</Loaded>}
    </Page>
  );
}
