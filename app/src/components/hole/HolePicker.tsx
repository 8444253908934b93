import { cardOf } from '@parlark/rules/round/card';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { Tap } from '../common/Tap';

interface Props {
  record: RoundRecord;
  player: Player;
  row: number;
  onOpen: (row: number) => void;
  onClose: () => void;
}

const LOOKS = {
  open: ['selected', 'onSelected'],
  scored: ['tile', 'onSurfaceVariant'],
  ahead: ['primaryContainer', 'onPrimaryContainer'],
} as const;

export function HolePicker({ record, player, row, onOpen, onClose }: Props): ReactNode {
  const colors = useColors();
  function choose(hole: number): void {
    onOpen(hole);
    onClose();
  }
  return (
    <Sheet title="Go to hole" onClose={onClose}>
      <Row wrap gap={0}>
        {cardOf(record, player).holes.map(({ hole, gross }) => {
          const [fill, ink] = LOOKS[hole === row ? 'open' : gross === null ? 'ahead' : 'scored'];
          const label = gross === null ? `Go to hole ${hole}` : `Go to hole ${hole}, scored`;
          return (
            <Tap key={hole} aria-label={label} onPress={() => choose(hole)} style={styles.cell}>
              <View style={[styles.key, { backgroundColor: colors[fill] }]}>
                <AppText type="figure" tone={ink} maxFontSizeMultiplier={1.2}>
                  {hole}
                </AppText>
              </View>
            </Tap>
          );
        })}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { width: '16.66%', padding: 3 },
  key: { height: 52, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
});
