import { formatLength } from '@parlark/rules/distance/units';
import { requireOwnCard } from '@parlark/rules/round/access';
import { cardOf } from '@parlark/rules/round/card';
import { gainedOnHole, TRACKING_GAPS } from '@parlark/rules/shots/gained';
import { insertShot, markAtBall, movedTo } from '@parlark/rules/shots/marking';
import type { Shot, ShotEdit } from '@parlark/rules/shots/types';
import { formatStat } from '@parlark/rules/stats/units';
import { useState, type ReactNode } from 'react';
import { useHoleShots, type HoleInRound } from '../../hooks/shots/useHoleShots';
import { useMe } from '../../hooks/useMe';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { notify } from '../common/feedback';
import { IconAction } from '../common/IconAction';
import { KeyGrid } from '../common/KeyGrid';
import { Fill, Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { captionOf } from './describeShot';
import { ShotFields } from './ShotFields';

interface Props extends HoleInRound {
  /** Opens on this shot, or else on the hole's last. */
  shotId?: string;
  onClose: () => void;
}

/** One hole's shots, to correct, add to or delete. */
export function ShotSheet({ shotId, onClose, ...where }: Props): ReactNode {
  const { record, row, position } = where;
  const [{ id: userId, units }, tracked] = [useMe(), useHoleShots(where)];
  const [chosenId, setChosenId] = useState(shotId);
  const { shots, mayTrack } = tracked;
  const shot = shots.find(({ id }) => id === chosenId) ?? shots.at(-1);
  const scored = cardOf(record, requireOwnCard(record.players, userId)).holes.find(({ hole }) => hole === row);
  const priced = scored && scored.strokes !== null && mayTrack ? gainedOnHole(scored, shots) : undefined;
  const gained = priced?.shots?.find(({ id }) => id === shot?.id)?.gained;

  function add(edits: ShotEdit[]): void {
    if (edits.length === 0)
      return notify('This hole has no map, so its first shot has to be marked by GPS on the course.');
    setChosenId(edits.at(-1)?.id);
    void tracked.save(edits);
  }

  function addLast(): void {
    const fromMemory = insertShot(tracked, shots.length);
    add(position && !tracked.layout?.greenCentre ? markAtBall(tracked, position) : fromMemory);
  }

  function remove(unwanted: Shot): void {
    tracked.change(unwanted, { deleted: true });
    notify(
      'Shot deleted',
      mayTrack ? { label: 'Undo', onPress: () => tracked.change(unwanted, { deleted: false }) } : undefined,
    );
  }

  const facts = [
    shot?.ground && shot.lie !== 'green' && `From ${formatLength(shot.ground.toPinMetres, units)} out`,
    gained !== undefined && `${formatStat(gained, 'holeToPar')} against the Tour`,
    shot?.isGuessed && 'Drag it into place on the map',
  ];
  return (
    <Sheet title={`Shots on hole ${row}`} onClose={onClose}>
      {shot ? (
        <>
          <KeyGrid
            label="Shot"
            columns={7}
            options={shots.map(({ id }, at) => ({ value: id, label: String(at + 1), name: `Shot ${at + 1}` }))}
            value={shot.id}
            onChange={setChosenId}
          />
          <Row gap={0}>
            <Fill>
              <AppText type="title">{captionOf(shot, units) ?? 'No club chosen'}</AppText>
              <AppText type="detail" tone="onSurfaceVariant">
                {facts.filter(Boolean).join(' · ')}
              </AppText>
            </Fill>
            {mayTrack && position && (
              <IconAction
                icon="crosshairs-gps"
                label="Move it to where I stand"
                onPress={() => tracked.change(shot, movedTo(tracked, shot, position))}
              />
            )}
            <IconAction icon="delete-outline" label="Delete shot" tone="error" onPress={() => remove(shot)} />
          </Row>
          {priced?.gap && (
            <AppText type="label" role="status">
              {TRACKING_GAPS[priced.gap]}
            </AppText>
          )}
          {mayTrack && <ShotFields tracked={tracked} shot={shot} />}
        </>
      ) : (
        <AppText tone="onSurfaceVariant">
          No shots here yet. Mark each one as you stand at the ball, or add it now and drag it into place on the map.
        </AppText>
      )}
      {mayTrack ? (
        <Row>
          {shot && (
            <Fill>
              <ActionButton
                kind="outlined"
                label="Insert before"
                onPress={() => add(insertShot(tracked, shots.indexOf(shot)))}
              />
            </Fill>
          )}
          <Fill>
            <ActionButton kind="outlined" label="Add shot" onPress={addLast} />
          </Fill>
        </Row>
      ) : (
        <AppText type="detail" tone="onSurfaceVariant">
          Your shots are yours to keep. Adding or changing them needs Parlark Pro.
        </AppText>
      )}
    </Sheet>
  );
}
