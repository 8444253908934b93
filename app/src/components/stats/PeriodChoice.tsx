import type { PlayedRound } from '@parlark/rules/round/played';
import { RECENT_PERIODS, yearsOf, type Period } from '@parlark/rules/stats/period';
import type { ReactNode } from 'react';
import { choosePeriod, usePeriod } from '../../hooks/stats/usePeriod';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';

const RECENT = Object.entries(RECENT_PERIODS).map(([value, count]) => ({
  value: value as Period,
  label: `Last ${count}`,
}));

export function PeriodChoice({ career }: { career: PlayedRound[] }): ReactNode {
  const period = usePeriod();
  const years = yearsOf(career);
  const year = typeof period === 'number' ? period : (years[0] ?? 0);
  const [earlier, later] = [years.find((other) => other < year), years.filter((other) => other > year).at(-1)];
  return (
    <>
      <Choice
        label="Period"
        options={[...RECENT, { value: year, label: 'Year' }]}
        value={period}
        onChange={choosePeriod}
      />
      {period === year && (
        <Row spread>
          <IconAction
            icon="chevron-left"
            label="Earlier year"
            disabled={!earlier}
            onPress={() => choosePeriod(earlier ?? year)}
          />
          <AppText type="section">{year}</AppText>
          <IconAction
            icon="chevron-right"
            label="Later year"
            disabled={!later}
            onPress={() => choosePeriod(later ?? year)}
          />
        </Row>
      )}
    </>
  );
}
