import type { CardHole } from '@parlark/rules/round/card';
import type { HoleHistory } from '@parlark/rules/round/holeHistory';
import type { Cell } from '@parlark/rules/round/types';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Tap } from '../common/Tap';
import { ScoreMark, spokenScore, strokeDots } from '../round/ScoreMark';
import { CARD_FONT_SCALE, CARD_TEXT, MAX_WIDE_COLUMN_COUNT, cardStyles } from './cardStyles';
import type { SoloColumn } from './soloColumns';
import type { Column } from './useColumns';

interface CellProps extends Cell, Pick<CardHole, 'strokes' | 'pickedUp' | 'par' | 'received'> {
  name: string;
  isNarrow: boolean;
  onPress: (cell: Cell) => void;
}

const ScoreCell = memo(function ScoreCell({ playerId, hole, name, isNarrow, onPress, ...score }: CellProps): ReactNode {
  const color = useColors().secondary;
  return (
    <Tap
      aria-label={`${name}, hole ${hole}: ${spokenScore(score)}`}
      onPress={() => onPress({ playerId, hole })}
      style={cardStyles.cell}
    >
      <ScoreMark {...score} />
      {score.received ? (
        <Text allowFontScaling={false} style={[cardStyles.dots, isNarrow && cardStyles.stackedDots, { color }]}>
          {strokeDots(score.received)}
        </Text>
      ) : null}
    </Tap>
  );
});

interface Props {
  /** Where the row is in each column's `holes`. */
  position: number;
  columns: Column[];
  soloColumns: SoloColumn[];
  /** Undefined when the card has no such column, and null when this hole has no history. */
  history: HoleHistory | null | undefined;
  isInPlay: boolean;
  onOpenHole: (hole: number) => void;
  onPressCell: (cell: Cell) => void;
}

function spokenHole({ hole, par, strokeIndex }: CardHole, history: Props['history']): string {
  const usual = history && `your best ${history.best}, usual ${history.usual}, worst ${history.worst}`;
  return [`Hole ${hole}`, par && `par ${par}`, strokeIndex && `stroke index ${strokeIndex}`, usual]
    .filter(Boolean)
    .join(', ');
}

export function HoleRow({
  position,
  columns,
  soloColumns,
  history,
  isInPlay,
  onOpenHole,
  onPressCell,
}: Props): ReactNode {
  const colors = useColors();
  const own = columns[0]?.holes[position];
  if (!own) return null;
  const boxShadow = isInPlay ? `inset 0 0 0 2px ${colors.secondary}` : `inset 0 -1px 0 ${colors.outlineVariant}`;
  return (
    <View style={[cardStyles.row, { boxShadow }]}>
      <Tap aria-label={spokenHole(own, history)} onPress={() => onOpenHole(own.hole)} style={cardStyles.lead}>
        <AppText {...CARD_TEXT} type="label" style={cardStyles.hole}>
          {own.hole}
        </AppText>
        <AppText {...CARD_TEXT} type="detail" style={cardStyles.par}>
          {own.par ?? '–'}
        </AppText>
        <AppText {...CARD_TEXT} type="caption" tone="onSurfaceVariant" style={cardStyles.index}>
          {own.strokeIndex}
        </AppText>
        {history !== undefined && (
          <AppText {...CARD_TEXT} type="caption" tone="onSurfaceVariant" style={cardStyles.usual}>
            {history && (
              <>
                {history.best}·
                <AppText {...CARD_FONT_SCALE} type="label">
                  {history.usual}
                </AppText>
                ·{history.worst}
              </>
            )}
          </AppText>
        )}
      </Tap>
      {columns.map(({ player, name, holes }) => {
        const { hole, strokes, pickedUp, par, received } = holes[position] ?? own;
        const score = { hole, strokes, pickedUp, par, received };
        return (
          <ScoreCell
            key={player.id}
            playerId={player.id}
            name={name}
            isNarrow={columns.length > MAX_WIDE_COLUMN_COUNT}
            onPress={onPressCell}
            {...score}
          />
        );
      })}
      {soloColumns.map(({ name, ofHole }) => (
        <View key={name} style={cardStyles.cell}>
          <AppText {...CARD_TEXT} type="detail" tone="onSurfaceVariant">
            {ofHole(own)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
