import { scoreToLower, usualTees } from '@parlark/rules/handicap/outlook';
import type { HandicapRecord } from '@parlark/rules/handicap/replay';
import { ratingFor } from '@parlark/rules/round/layout';
import { ALL_ROWS } from '@parlark/rules/round/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHandicapRecord } from '../../hooks/handicap/useHandicapRecord';
import { useActiveLink } from '../../hooks/handicap/useOfficialLink';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Tap } from '../common/Tap';
import { HeadlineFigure, HeadlineNote } from './HeadlineFigure';

function Target({ record }: { record: HandicapRecord }): ReactNode {
  const [usual] = usualTees(record, useMe().homeCourseId);
  const lowers = typeof useActiveLink()?.index === 'number' ? 'lowers your estimate' : 'lowers it';
  const rated = usual && ratingFor(usual.tee, ALL_ROWS);
  const target = rated && scoreToLower(record, rated);
  if (!usual || !target) return null;
  return (
    <HeadlineNote>
      {target === 'any' ? (
        `Your next round ${lowers}, whatever you score`
      ) : (
        <>
          {String(target).startsWith('8') ? 'An ' : 'A '}
          <AppText type="detail" tone="onHeader" weight="bold">
            {target} or better
          </AppText>
          {` at ${usual.courseName} ${lowers}`}
        </>
      )}
    </HeadlineNote>
  );
}

export function HandicapHero(): ReactNode {
  const { data: record, error } = useHandicapRecord();
  return (
    <Tap onPress={() => go.to('Handicap')}>
      <HeroPanel>
        {record ? (
          <>
            <HeadlineFigure record={record} />
            <Target record={record} />
          </>
        ) : (
          <AppText tone="onHeader" style={styles.waiting}>
            {error ? 'Your handicap shows once your rounds reach this device.' : 'Working out your handicap…'}
          </AppText>
        )}
      </HeroPanel>
    </Tap>
  );
}

const styles = StyleSheet.create({
  waiting: { paddingVertical: SPACE.xxl },
});
