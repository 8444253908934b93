import type { Settings, Sides } from '@parlark/rules/games/types';
import { namerOf } from '@parlark/rules/games/words';
import type { Player } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../../theme/theme';
import { AppText } from '../../common/AppText';
import { Choice } from '../../common/Choice';
import { Icon } from '../../common/Icon';
import { IconAction } from '../../common/IconAction';
import { Labelled } from '../../common/Labelled';
import { Fill, Row } from '../../common/Row';
import { Tap } from '../../common/Tap';

interface Props {
  group: Player[];
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

const SIDE_OPTIONS = [
  { value: 0, label: 'Side 1' },
  { value: 1, label: 'Side 2' },
  { value: -1, label: 'Out' },
];

export function SidesEditor({ group, settings: { sides }, onChange }: Props): ReactNode {
  const names = namerOf(group);
  const sideOf = (playerId: string): number => sides.findIndex((side) => side.includes(playerId));

  function moved(playerId: string, to: number): Sides {
    const on = (side: number): string[] =>
      group.map(({ id }) => id).filter((id) => (id === playerId ? to : sideOf(id)) === side);
    return [on(0), on(1)];
  }

  return (
    <Labelled label="Sides">
      {group.map(({ id }) => (
        <Row key={id}>
          <Fill>
            <AppText numberOfLines={2}>{names(id)}</AppText>
          </Fill>
          <View style={styles.sides}>
            <Choice
              label={`${names(id)}’s side`}
              options={SIDE_OPTIONS}
              value={sideOf(id)}
              onChange={(to) => onChange({ sides: moved(id, to) })}
            />
          </View>
        </Row>
      ))}
    </Labelled>
  );
}

/** Who is in, and in what order. */
export function OrderEditor({ group, settings: { players }, onChange }: Props): ReactNode {
  const names = namerOf(group);
  const sittingOut = group.map(({ id }) => id).filter((id) => !players.includes(id));
  return (
    <Labelled label="Players, in order">
      <View>
        {[...players, ...sittingOut].map((id, position) => {
          const isIn = position < players.length;
          const others = players.filter((other) => other !== id);
          const moveUp = (): void =>
            onChange({ players: [...others.slice(0, position - 1), id, ...others.slice(position - 1)] });
          return (
            <Row key={id}>
              <Tap
                role="checkbox"
                aria-checked={isIn}
                onPress={() => onChange({ players: isIn ? others : [...players, id] })}
                style={styles.player}
              >
                <Icon name={isIn ? 'checkbox-marked' : 'checkbox-blank-outline'} />
                <Fill>
                  <AppText numberOfLines={1}>{names(id)}</AppText>
                </Fill>
              </Tap>
              {isIn && position > 0 && <IconAction icon="arrow-up" label={`Move ${names(id)} up`} onPress={moveUp} />}
            </Row>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 2 },
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH },
});
