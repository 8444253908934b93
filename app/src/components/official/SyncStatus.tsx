import { countOf } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { useOfficialLink } from '../../hooks/handicap/useOfficialLink';
import { useFinishedRounds } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';
import { formatDay } from '../../utils/dates';
import { MenuRow } from '../common/MenuRow';
import { describeLink, type Status } from './describeLink';

const UNLINKED: Status = {
  icon: 'link-variant',
  title: 'Link your official handicap',
  detail: 'GHIN or GolfBox',
};

/** The link's state, and the rounds that have yet to reach the official record. For a flush `Panel`. */
export function SyncStatus(): ReactNode {
  const link = useOfficialLink().data?.link;
  const waiting = useFinishedRounds().data?.filter(
    ({ official }) => official && !['accepted', 'refused'].includes(official.state),
  );
  const oldest = waiting?.at(-1);
  return (
    <>
      <MenuRow {...(link ? describeLink(link) : UNLINKED)} onPress={() => go.to('OfficialLink')} />
      {waiting && oldest && (
        <MenuRow
          icon="cloud-upload-outline"
          title={`${countOf(waiting.length, 'round')} not yet posted`}
          detail={`${waiting.length > 1 ? 'First: ' : ''}${oldest.courseName}, ${formatDay(oldest.date)}`}
          onPress={() => go.to('RoundSummary', { roundId: oldest.id })}
        />
      )}
    </>
  );
}
