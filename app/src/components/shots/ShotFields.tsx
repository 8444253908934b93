import { CLUBS } from '@parlark/rules/shots/clubs';
import { lieChangedTo } from '@parlark/rules/shots/marking';
import { LIES, LIE_NAMES, type Shot } from '@parlark/rules/shots/types';
import type { ReactNode } from 'react';
import type { HoleShots } from '../../hooks/shots/useHoleShots';
import { KeyGrid } from '../common/KeyGrid';
import { PuttLength } from './PuttSheet';

const LIE_OPTIONS = LIES.map((lie) => ({ value: lie, label: LIE_NAMES[lie] }));

const OUTCOMES = [
  { label: 'Fine', value: { isMishit: false, penalties: 0 } },
  { label: 'Mishit', value: { isMishit: true, penalties: 0 } },
  { label: 'Penalty', value: { isMishit: false, penalties: 1 } },
  { label: '2 pen.', name: 'Two penalty strokes', value: { isMishit: false, penalties: 2 } },
];

export function ShotFields({ tracked, shot }: { tracked: HoleShots; shot: Shot }): ReactNode {
  const clubs = new Set([...tracked.bag.map(({ club }) => club), ...(shot.club ? [shot.club] : [])]);
  const outcome = OUTCOMES.find(
    ({ value }) => value.penalties === shot.penalties && (value.penalties > 0 || value.isMishit === shot.isMishit),
  );
  const isPutt = shot.lie === 'green';
  return (
    <>
      {isPutt ? (
        <PuttLength value={shot.puttMetres} onChange={(puttMetres) => tracked.change(shot, { puttMetres })} />
      ) : (
        <KeyGrid
          label="Club"
          columns={7}
          options={[...clubs].map((club) => ({ value: club, label: CLUBS[club].short, name: CLUBS[club].name }))}
          value={shot.club}
          onChange={(club) => tracked.change(shot, { club })}
        />
      )}
      <KeyGrid
        label="Played from"
        columns={3}
        options={LIE_OPTIONS}
        value={shot.lie}
        onChange={(lie) => tracked.change(shot, lieChangedTo(tracked, shot, lie))}
      />
      {!isPutt && (
        <KeyGrid
          label="How it went"
          columns={4}
          options={OUTCOMES}
          value={outcome?.value ?? null}
          onChange={(changes) => tracked.change(shot, changes)}
        />
      )}
    </>
  );
}
