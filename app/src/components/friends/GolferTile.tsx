import type { Contact, Golfer } from '@parlark/contract/friends';
import { formatHandicap } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { useFriendship } from '../../hooks/friends/useFriendship';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Panel } from '../common/Panel';
import { PersonRow } from './PersonRow';

const STANDING: Partial<Record<Golfer['relation'], string>> = {
  incoming: 'Wants to be friends',
  outgoing: 'Request sent',
};

function NextStep({ golfer }: { golfer: Golfer }): ReactNode {
  const { request, accept, decline, unblock, isBusy } = useFriendship(golfer);
  const { name, relation } = golfer;
  switch (relation) {
    case 'none':
      return <IconAction icon="account-plus" label={`Add ${name}`} disabled={isBusy} onPress={request} />;
    case 'outgoing':
      return (
        <IconAction
          icon="close"
          tone="outline"
          label={`Withdraw your request to ${name}`}
          disabled={isBusy}
          onPress={decline}
        />
      );
    case 'incoming':
      return (
        <>
          <IconAction icon="close" tone="outline" label={`Decline ${name}`} disabled={isBusy} onPress={decline} />
          <IconAction icon="check-circle" label={`Accept ${name}`} disabled={isBusy} onPress={accept} />
        </>
      );
    case 'blocked':
      return <ActionButton kind="quiet" label="Unblock" busy={isBusy} onPress={unblock} />;
  }
}

/** A golfer in a list, with whatever comes next between the two of you. */
export function GolferTile({ golfer }: { golfer: Golfer & Partial<Contact> }): ReactNode {
  const { id, name, homeCourse, relation, estimate } = golfer;
  return (
    <Panel flush>
      <PersonRow
        name={name}
        detail={STANDING[relation] ?? homeCourse}
        onPress={() => go.to('Golfer', { golferId: id })}
        end={typeof estimate === 'number' && <AppText type="figure">{formatHandicap(estimate)}</AppText>}
        actions={<NextStep golfer={golfer} />}
      />
    </Panel>
  );
}
