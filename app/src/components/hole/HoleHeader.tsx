import { measuredMetres } from '@parlark/rules/course/detail';
import type { Hole } from '@parlark/rules/course/types';
import { formatLength } from '@parlark/rules/distance/units';
import { teeHole } from '@parlark/rules/round/layout';
import type { Player, RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '../../hooks/useMe';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconAction } from '../common/IconAction';
import { Fill, Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { HolePicker } from './HolePicker';

interface Props {
  record: RoundRecord;
  player: Player;
  row: number;
  ground: Hole | undefined;
  onStep: (by: 1 | -1) => void;
  onOpen: (row: number) => void;
}

const CARET_SIZE = 18;

export function HoleHeader({ record, player, row, ground, onStep, onOpen }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { units } = useMe();
  const { par, strokeIndex, metres: printed } = teeHole(player.tee, row);
  const metres = printed ?? measuredMetres(ground?.line ?? []);
  const facts = [par && `Par ${par}`, metres && formatLength(metres, units), strokeIndex && `Index ${strokeIndex}`];
  const groundHole = record.round.groundHoles[row - 1] ?? row;
  const look = { paddingTop: useSafeAreaInsets().top + SPACE.sm, backgroundColor: useColors().header };

  return (
    <Row gap={0} style={[styles.header, look]}>
      <IconAction icon="chevron-left" label="Previous hole" tone="onHeader" onPress={() => onStep(-1)} />
      <Fill>
        <Row gap={2} style={styles.title}>
          <AppText type="section" tone="onHeader" role="heading" maxFontSizeMultiplier={1.3}>
            Hole {row}
          </AppText>
          {groundHole !== row && (
            <AppText type="detail" tone="onHeaderAccent" maxFontSizeMultiplier={1.2}>
              {` course hole ${groundHole}`}
            </AppText>
          )}
          <Icon name="chevron-down" size={CARET_SIZE} tone="onHeaderAccent" />
        </Row>
        <AppText type="detail" tone="onHeader" align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {facts.filter(Boolean).join(' · ') || record.round.courseName}
        </AppText>
        <Tap aria-label="Choose a hole" onPress={() => setIsPicking(true)} style={StyleSheet.absoluteFill} />
      </Fill>
      <IconAction icon="chevron-right" label="Next hole" tone="onHeader" onPress={() => onStep(1)} />
      {isPicking && <HolePicker {...{ record, player, row, onOpen }} onClose={() => setIsPicking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingBottom: 10 },
  title: { justifyContent: 'center', paddingLeft: CARET_SIZE },
});
