import { countOf } from '@parlark/rules/format';
import type { RoundRecord } from '@parlark/rules/round/types';
import { markAtBall } from '@parlark/rules/shots/marking';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCourse } from '../../hooks/useCourse';
import { SPACE, TOUCH } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { PuttSheet } from './PuttSheet';
import { ShotSheet } from './ShotSheet';
import { useHoleShots } from './useHoleShots';

/** The score sheet's way to the golfer's shots. It asks for the first putt where a tracked hole lacks one. */
export function ShotsLink({ record, hole }: { record: RoundRecord; hole: number }): ReactNode {
  const where = { record, row: hole, course: useCourse(record.round.courseId).data, position: null };
  const tracked = useHoleShots(where);
  const [sheet, setSheet] = useState<{ Kind: typeof ShotSheet; shotId?: string } | null>(null);
  const { shots, mayTrack, layout } = tracked;
  if (!mayTrack) return null;
  const last = shots.at(-1);
  const puttAt = last?.puttMetres === null ? layout?.greenCentre : null;

  function open(): void {
    if (!puttAt) return setSheet({ Kind: ShotSheet });
    const added = last?.lie === 'green' ? [] : markAtBall(tracked, puttAt);
    if (added.length > 0) void tracked.save(added);
    setSheet({ Kind: PuttSheet, shotId: (added.at(-1) ?? last)?.id });
  }

  return (
    <>
      <Tap onPress={open} style={styles.link}>
        <Icon name="map-marker-plus" size={18} />
        <AppText type="label" tone="primary">
          {puttAt ? 'First putt' : last ? countOf(shots.length, 'shot') : 'Shots'}
        </AppText>
      </Tap>
      {sheet && <sheet.Kind {...where} shotId={sheet.shotId} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: TOUCH, marginVertical: -SPACE.md },
});
