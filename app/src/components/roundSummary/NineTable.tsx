import { abbreviatedName } from '@parlark/rules/names';
import { sumIfKnown } from '@parlark/rules/numbers';
import { totalsOf } from '@parlark/rules/round/card';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ScoreMark } from '../round/ScoreMark';
import { CARD_TEXT, cardStyles } from '../scorecard/cardStyles';
import type { Nine } from '../scorecard/nines';
import type { Column } from '../scorecard/useColumns';

type Scored = Pick<Column, 'name' | 'holes'> & { player: { id: string; name: string } };

const LETTERS_THAT_FIT = 5;

interface LineProps {
  label: string;
  cells: ReactNode[];
  total: string | number | null;
  fill?: Tone;
}

function Line({ label, cells, total, fill = 'surface' }: LineProps): ReactNode {
  return (
    <Row gap={0} style={[styles.line, { backgroundColor: useColors()[fill] }]}>
      <AppText {...CARD_TEXT} type="caption" weight="semibold" style={styles.label}>
        {label}
      </AppText>
      {cells.map((cell, position) => (
        <View key={position} style={cardStyles.cell}>
          {typeof cell === 'object' ? (
            cell
          ) : (
            <AppText {...CARD_TEXT} type="caption" tone="onSurfaceVariant">
              {cell}
            </AppText>
          )}
        </View>
      ))}
      <AppText {...CARD_TEXT} type="label" style={styles.total}>
        {total ?? '–'}
      </AppText>
    </Row>
  );
}

/** One nine of the group's card with its holes running across, as on paper. */
export function NineTable({ nine, columns }: { nine: Nine; columns: Scored[] }): ReactNode {
  const rows = columns[0]?.holes.filter(nine.includes) ?? [];
  const group = columns.map(({ player }) => player);
  const pars = rows.map(({ par }) => par);
  return (
    <>
      <Line fill="totals" label="Hole" cells={rows.map(({ hole }) => hole)} total={nine.name} />
      <Line label="Par" cells={pars.map((par) => par ?? '–')} total={sumIfKnown(pars)} />
      {columns.map(({ player, name, holes }) => {
        const played = holes.filter(nine.includes);
        const marks = played.map((row) => <ScoreMark key={row.hole} {...row} />);
        return (
          <Line
            key={player.id}
            label={name.length > LETTERS_THAT_FIT ? abbreviatedName(player.name, group) : name}
            cells={marks}
            total={totalsOf(played).gross}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 30, paddingLeft: SPACE.sm },
  label: { width: '13%' },
  total: { width: '10%', textAlign: 'center' },
});
