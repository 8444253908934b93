import { formatToPar } from '@parlark/rules/format';
import { abbreviatedName } from '@parlark/rules/names';
import { sumIfKnown } from '@parlark/rules/numbers';
import { totalsOf, type CardHole } from '@parlark/rules/round/card';
import type { HoleHistory } from '@parlark/rules/round/holeHistory';
import type { Cell, RoundRecord } from '@parlark/rules/round/types';
import { Fragment, memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme/theme';
import { useFooterClearance } from '../footer/footerSize';
import { BandRow, type BandCell } from './BandRow';
import { HoleRow } from './HoleRow';
import { ninesOf } from './nines';
import { SOLO_COLUMNS, type SoloColumn } from './soloColumns';
import { useColumns, type Column } from './useColumns';

interface Props {
  record: RoundRecord;
  /** Null leaves the column out. */
  histories: ReadonlyMap<number, HoleHistory> | null;
  holeInPlay: number | null;
  onOpenHole: (hole: number) => void;
  onPressCell: (cell: Cell) => void;
}

/** About how many letters the players' columns hold between them. */
const LETTERS_ACROSS = 28;

const parOf = (holes: CardHole[]): number | null => sumIfKnown(holes.map(({ par }) => par));

/** The whole card: a row for each hole and a column for each player. Par and stroke index are the golfer's own. */
export const Scorecard = memo(function Scorecard({ record, histories, holeInPlay, ...handlers }: Props): ReactNode {
  const columns = useColumns(record);
  const rows = columns[0]?.holes ?? [];
  const nines = ninesOf(rows);
  const paddingBottom = useFooterClearance() + SPACE.xs;
  const usual = histories ? '' : undefined;
  const soloColumns = columns.length === 1 ? SOLO_COLUMNS : [];
  const each = (
    figuresOf: (column: Column) => Omit<BandCell, 'key'>,
    soloFigureOf: (column: SoloColumn) => BandCell['figure'],
  ): BandCell[] => [
    ...columns.map((column) => ({ key: column.player.id, ...figuresOf(column) })),
    ...soloColumns.map((column) => ({ key: column.name, figure: soloFigureOf(column) })),
  ];

  return (
    <>
      <BandRow
        isHead
        label="Hole"
        par="Par"
        index="SI"
        usual={histories ? 'Usual' : undefined}
        cells={each(
          ({ name, player }) => ({
            figure: name.length * columns.length > LETTERS_ACROSS ? abbreviatedName(player.name, record.players) : name,
          }),
          ({ name }) => name,
        )}
      />
      <ScrollView contentContainerStyle={[styles.rows, { paddingBottom }]}>
        {nines.map(({ name, includes }) => (
          <Fragment key={name}>
            {rows.filter(includes).map((row) => (
              <HoleRow
                key={row.hole}
                position={rows.indexOf(row)}
                columns={columns}
                soloColumns={soloColumns}
                history={histories ? (histories.get(row.groundHole) ?? null) : undefined}
                isInPlay={row.hole === holeInPlay}
                {...handlers}
              />
            ))}
            {nines.length > 1 && (
              <BandRow
                label={name}
                par={parOf(rows.filter(includes))}
                usual={usual}
                cells={each(
                  ({ holes }) => ({ figure: totalsOf(holes.filter(includes)).gross }),
                  ({ ofHoles }) => ofHoles(rows.filter(includes)),
                )}
              />
            )}
          </Fragment>
        ))}
        <BandRow
          label="Total"
          par={parOf(rows)}
          usual={usual}
          cells={each(
            ({ totals: { gross, toPar } }) => ({
              figure: gross,
              aside: toPar === null ? undefined : formatToPar(toPar),
            }),
            ({ ofHoles }) => ofHoles(rows),
          )}
        />
        <BandRow
          label="Net"
          usual={usual}
          cells={each(
            ({ totals }) => ({ figure: totals.net }),
            () => '',
          )}
        />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  rows: { flexGrow: 1 },
});
