import { countOf } from '@parlark/rules/format';
import type { RoundRecord } from '@parlark/rules/round/types';
import { puttFromMemory } from '@parlark/rules/shots/marking';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../hooks/course/useCourse';
import { useHoleShots } from '../../hooks/shots/useHoleShots';
import { SPACE, TOUCH } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { PuttSheet } from './PuttSheet';
import { ShotSheet } from './ShotSheet';

/** The score sheet's way to the golfer's shots. It asks for the first putt where a tracked hole lacks one. */
export function ShotsLink({ record, hole }: { record: RoundRecord; hole: number }): ReactNode {
  const where = { record, row: hole, course: useCourse(record.round.courseId).data, position: null };
  const tracked = useHoleShots(where);
  const [sheet, setSheet] = useState<'shots' | 'putt' | null>(null);
  const { shots, mayTrack, layout } = tracked;
  if (!mayTrack) return null;
  const putt = shots.find(({ lie }) => lie === 'green');
  const lacksPutt = putt ? putt.puttMetres === null : shots.length > 0 && Boolean(layout?.greenCentre);
  const close = (): void => setSheet(null);

  function pace(puttMetres: number): void {
    const edit = putt ? { id: putt.id, hole } : puttFromMemory(tracked);
    if (edit) void tracked.save([{ ...edit, puttMetres }]);
  }

  return (
    <>
      <Tap onPress={() => setSheet(lacksPutt ? 'putt' : 'shots')} style={styles.link}>
        <Icon name="map-marker-plus" size={18} />
        <AppText type="label" tone="primary">
          {lacksPutt ? 'First putt' : shots.length > 0 ? countOf(shots.length, 'shot') : 'Shots'}
        </AppText>
      </Tap>
      {sheet === 'shots' && <ShotSheet {...where} onClose={close} />}
      {sheet === 'putt' && (
        <PuttSheet
          onPaced={pace}
          otherwise={{ label: 'See my shots', onPress: () => setSheet('shots') }}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: TOUCH, marginVertical: -SPACE.md },
});
