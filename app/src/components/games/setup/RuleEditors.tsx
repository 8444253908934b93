// The settings that several games share, and the one that is not a simple choice.
import { animalLabel } from '@parlark/rules/games/animals';
import { hasPresses } from '@parlark/rules/games/paid';
import { ANIMALS, type GameTerms, type Settings } from '@parlark/rules/games/types';
import type { ReactNode } from 'react';
import { SPACE } from '../../../theme/theme';
import { Labelled } from '../../common/Labelled';
import { LabelledChoice } from '../../common/LabelledChoice';
import { Row } from '../../common/Row';
import { ToggleChip } from '../ToggleChip';

interface Props {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

const onOrOff = (on: string, off: string): { value: boolean; label: string }[] => [
  { value: true, label: on },
  { value: false, label: off },
];

const ALLOWANCES = [100, 95, 90, 85, 75, 50].map((value) => ({ value, label: `${value}%` }));

export function StrokesEditor({ settings, onChange }: Props): ReactNode {
  return (
    <>
      <LabelledChoice
        label="Scores"
        options={onOrOff('Net', 'Gross')}
        value={settings.net}
        onChange={(net) => onChange({ net })}
      />
      {settings.net && (
        <>
          <LabelledChoice
            label="Handicap allowance"
            options={ALLOWANCES}
            value={settings.allowancePct}
            onChange={(allowancePct) => onChange({ allowancePct })}
          />
          <LabelledChoice
            label="Strokes"
            options={onOrOff('Off the lowest', 'Full handicaps')}
            value={settings.offLow}
            onChange={(offLow) => onChange({ offLow })}
          />
        </>
      )}
    </>
  );
}

const PRESS_MODES = [
  { label: 'None', value: { pressesAllowed: false, autoPress: false } },
  { label: 'Manual', value: { pressesAllowed: true, autoPress: false } },
  { label: 'Automatic', value: { pressesAllowed: true, autoPress: true } },
];

interface PressProps extends Props {
  game: GameTerms;
  onAllow: (pressesAllowed: boolean) => void;
}

export function PressEditor({ game, settings, onChange, onAllow }: PressProps): ReactNode {
  const modes = PRESS_MODES.filter(({ value }) => game.type === 'match' || !value.autoPress);
  const mode = modes.find(
    ({ value }) => value.pressesAllowed === hasPresses(game) && value.autoPress === settings.autoPress,
  );
  return (
    <>
      <LabelledChoice
        label="Presses"
        options={modes}
        value={mode?.value ?? null}
        onChange={({ pressesAllowed, autoPress }) => {
          onAllow(pressesAllowed);
          onChange({ autoPress });
        }}
      />
      {hasPresses(game) && (
        <LabelledChoice
          label="A press on the last hole"
          options={onOrOff('Allowed', 'Not allowed')}
          value={!settings.noLastHolePress}
          onChange={(isAllowed) => onChange({ noLastHolePress: !isAllowed })}
        />
      )}
    </>
  );
}

export function AnimalsEditor({ settings: { animals }, onChange }: Props): ReactNode {
  return (
    <Labelled label="Animals in play">
      <Row wrap gap={SPACE.xs}>
        {ANIMALS.map((animal) => (
          <ToggleChip
            key={animal}
            label={animalLabel(animal)}
            isOn={animals.includes(animal)}
            onPress={() =>
              onChange({ animals: ANIMALS.filter((each) => animals.includes(each) !== (each === animal)) })
            }
          />
        ))}
      </Row>
    </Labelled>
  );
}
