import { meetingsWith } from '@parlark/rules/friends/rivalry';
import type { ReactNode } from 'react';
import { useRecordedRounds } from '../../hooks/round/useRounds';
import { go } from '../../navigation/go';
import { formatDay } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Section } from '../common/Section';
import { Tag } from '../common/Tag';

const RESULTS = { won: 'Won', halved: 'Halved', lost: 'Lost' };
const ROUNDS_SHOWN = 5;

export function HeadToHead({ golferId, name }: { golferId: string; name: string }): ReactNode {
  const meetings = meetingsWith(useRecordedRounds().data ?? [], golferId);
  return (
    <Section title="Head to head">
      <Panel>
        {meetings.length > 0 && (
          <Row>
            {Object.entries(RESULTS).map(([result, label]) => (
              <Fill key={result} accessible>
                <AppText type="figureLarge" align="center">
                  {meetings.filter((meeting) => meeting.result === result).length}
                </AppText>
                <AppText type="label" tone="onSurfaceVariant" align="center">
                  {label}
                </AppText>
              </Fill>
            ))}
          </Row>
        )}
        <AppText type="detail" tone="onSurfaceVariant" align="center">
          {meetings.length > 0
            ? 'On net score, or gross where one had no handicap.'
            : 'Finish a round together to start the record.'}
        </AppText>
      </Panel>
      {meetings.slice(0, ROUNDS_SHOWN).map(({ round, basis, own, theirs }) => (
        <Panel key={round.id} onPress={() => go.to('RoundSummary', { roundId: round.id })}>
          <AppText type="title" numberOfLines={2}>
            {round.courseName}
            <AppText type="detail" tone="onSurfaceVariant">{`  ${formatDay(round.date)} · ${basis}`}</AppText>
          </AppText>
          <Row wrap gap={6}>
            <Tag kind={own <= theirs ? 'leader' : 'solid'} label={`You ${own}`} />
            <Tag kind={theirs <= own ? 'leader' : 'solid'} label={`${name} ${theirs}`} />
          </Row>
        </Panel>
      ))}
    </Section>
  );
}
