import { countOf } from '@parlark/rules/format';
import type { PlayedRound } from '@parlark/rules/round/played';
import { courseRecords, type CourseRecord } from '@parlark/rules/stats/career';
import { formatStat } from '@parlark/rules/stats/units';
import { useMemo, useState, type ReactNode } from 'react';
import { ColumnChart, type Column } from '../../components/charts/ColumnChart';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { Figures } from '../../components/stats/Figures';
import { Footnote } from '../../components/stats/Footnote';

const COURSES_AT_A_TIME = 5;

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
  const [shown, setShown] = useState(COURSES_AT_A_TIME);
  if (courses.length === 0) return null;
  return (
    <Section title="Your hardest holes">
      {courses.slice(0, shown).map(({ key, ...course }) => (
        <CourseHoles key={key} {...course} />
      ))}
      {courses.length > shown && (
        <ActionButton kind="quiet" label="More courses" onPress={() => setShown(shown + COURSES_AT_A_TIME)} />
      )}
    </Section>
  );
}
