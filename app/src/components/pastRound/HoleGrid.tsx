import type { CardHole } from '@parlark/rules/round/card';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { ScoreMark, spokenScore } from '../round/ScoreMark';

interface Props {
  holes: CardHole[];
  current?: number;
  onPick: (hole: number) => void;
}

/** One golfer's card, a nine to a line. */
export function HoleGrid({ holes, current, onPick }: Props): ReactNode {
  const colors = useColors();
  const nines = [holes.slice(0, 9), holes.slice(9)].filter((nine) => nine.length > 0);
  return (
    <View style={styles.grid}>
      {nines.map((nine) => (
        <Row key={nine[0]?.hole} gap={2}>
          {nine.map(({ hole, par, strokes, pickedUp }) => (
            <Tap
              key={hole}
              aria-label={`Hole ${hole}, ${spokenScore({ strokes, pickedUp, received: null })}`}
              onPress={() => onPick(hole)}
              style={[
                styles.cell,
                { backgroundColor: colors.tile, borderColor: colors[hole === current ? 'primary' : 'tile'] },
              ]}
            >
              <AppText type="caption" tone="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
                {hole}
              </AppText>
              <ScoreMark strokes={strokes} pickedUp={pickedUp} par={par} />
            </Tap>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.xs },
  cell: { flex: 1, height: 54, gap: 3, paddingTop: 2, alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.chip },
});
