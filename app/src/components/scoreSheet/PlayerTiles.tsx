import { abbreviatedName } from '@parlark/rules/names';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { spokenScore, strokeDots } from '../round/ScoreMark';
import type { HoleEntry } from './useHoleEntries';

interface TileProps extends Pick<HoleEntry, 'name' | 'strokes' | 'pickedUp' | 'received' | 'isEditable' | 'isSaving'> {
  playerId: string;
  displayName: string;
  isSelected: boolean;
  onChoose: (playerId: string) => void;
}

const PlayerTile = memo(function PlayerTile(props: TileProps): ReactNode {
  const { playerId, name, displayName, isSelected, isEditable, isSaving, onChoose, ...score } = props;
  const colors = useColors();
  return (
    <Tap
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}: ${spokenScore(score)}`}
      aria-busy={isSaving}
      disabled={!isEditable}
      onPress={() => onChoose(playerId)}
      style={[
        styles.tile,
        isSelected ? { borderColor: colors.primary } : { borderColor: colors.tile, backgroundColor: colors.tile },
      ]}
    >
      <Row gap={3} style={styles.name}>
        <AppText type="detail" numberOfLines={1} style={styles.shrinks}>
          {displayName}
        </AppText>
        <AppText type="detail" tone="secondary">
          {strokeDots(score.received)}
        </AppText>
      </Row>
      <AppText type="figureLarge" style={isSaving && styles.saving}>
        {score.strokes ?? (score.pickedUp ? 'X' : '–')}
      </AppText>
    </Tap>
  );
});

interface Props {
  entries: HoleEntry[];
  turnId: string;
  onChoose: (playerId: string) => void;
}

const MAX_NAME_LENGTH = 8;

export function PlayerTiles({ entries, turnId, onChoose }: Props): ReactNode {
  const group = entries.map(({ player }) => player);
  return (
    <Row wrap role="radiogroup" aria-label="Player">
      {entries.map(({ player, name, strokes, pickedUp, received, isEditable, isSaving }) => (
        <PlayerTile
          key={player.id}
          playerId={player.id}
          displayName={name.length > MAX_NAME_LENGTH ? abbreviatedName(player.name, group) : name}
          isSelected={player.id === turnId}
          {...{ name, strokes, pickedUp, received, isEditable, isSaving, onChoose }}
        />
      ))}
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
  saving: { opacity: 0.6 },
  shrinks: { flexShrink: 1 },
});
