import { abbreviatedName } from '@parlark/rules/names';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { spokenScore, strokeDots } from '../round/ScoreMark';
import type { HoleEntry } from './useHoleEntries';

interface Props {
  entries: HoleEntry[];
  turnId: string;
  onChoose: (playerId: string) => void;
}

const LETTERS_THAT_FIT = 8;

export function PlayerTiles({ entries, turnId, onChoose }: Props): ReactNode {
  const colors = useColors();
  const group = entries.map(({ player }) => player);
  return (
    <Row wrap role="radiogroup" aria-label="Player">
      {entries.map((entry) => {
        const isTurn = entry.player.id === turnId;
        return (
          <Tap
            key={entry.player.id}
            role="radio"
            aria-checked={isTurn}
            aria-label={`${entry.name}: ${spokenScore(entry)}`}
            disabled={!entry.isEditable}
            onPress={() => onChoose(entry.player.id)}
            style={[
              styles.tile,
              isTurn ? { borderColor: colors.primary } : { borderColor: colors.tile, backgroundColor: colors.tile },
            ]}
          >
            <Row gap={3} style={styles.name}>
              <AppText type="detail" numberOfLines={1} style={styles.shrinks}>
                {entry.name.length > LETTERS_THAT_FIT ? abbreviatedName(entry.player.name, group) : entry.name}
              </AppText>
              <AppText type="detail" tone="secondary">
                {strokeDots(entry.received)}
              </AppText>
            </Row>
            <AppText type="figureLarge">{entry.strokes ?? (entry.pickedUp ? 'X' : '–')}</AppText>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  name: { maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
