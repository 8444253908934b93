import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { courseRecords, type CourseRecord } from '@parlark/rules/stats/career';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, type ReactNode } from 'react';
import { ColumnChart, type Column } from '../charts/ColumnChart';
import { AppText } from '../common/AppText';
import { LongList } from '../common/LongList';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Figures } from './Figures';
import { Footnote } from './Footnote';

function CourseHoles({ name, rounds, roundsNeeded, holes }: Omit<CourseRecord, 'key'>): ReactNode {
  const hardest = holes.slice(0, 3);
  const columns = [...holes]
    .sort((a, b) => a.number - b.number)
    .map((hole): Column => ({
      name: String(hole.number),
      size: hole.toPar,
      tone: hardest.includes(hole) ? 'worse' : 'secondary',
    }));
  return (
    <Panel>
      <AppText type="title">{name}</AppText>
      {roundsNeeded === 0 && (
        <>
          <Figures
            figures={hardest.map(({ number, par, toPar }) => [
              `Hole ${number}\nPar ${par}`,
              formatStat(toPar, 'holeToPar'),
            ])}
          />
          <ColumnChart label={`Your score to par on each hole at ${name}`} columns={columns} height={108} />
        </>
      )}
      <Footnote>
        {roundsNeeded > 0
          ? `This needs ${countOf(roundsNeeded, 'more round')} here.`
          : `Your average score to par, over ${countOf(rounds, 'round')}.`}
      </Footnote>
    </Panel>
  );
}

export function HardestHoles({ career }: { career: PlayedRound[] }): ReactNode {
  const courses = useMemo(() => courseRecords(career), [career]);
  if (courses.length === 0) return null;
  return (
    <Section title="Your hardest holes">
      <LongList items={courses} shownAtFirst={5} moreLabel="More courses">
        {({ key, ...course }) => <CourseHoles key={key} {...course} />}
      </LongList>
    </Section>
  );
}
