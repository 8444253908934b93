import { formatToPar } from '@parlark/rules/format';
import { sumIfKnown } from '@parlark/rules/numbers';
import type { ReviewedHole, ReviewedNine } from '@parlark/rules/scorecard/review';
import type { Notation } from '@parlark/rules/scorecard/types';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { ClaimedRow } from '../../hooks/pastRound/useRowClaims';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';
import { ErrorText } from '../common/ErrorText';
import { Icon } from '../common/Icon';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Tap } from '../common/Tap';

const NOTATION_OPTIONS = [
  { value: 'strokes', label: 'Strokes' },
  { value: 'toPar', label: 'Over par' },
] as const;

const SUM_NAMES = ['Out', 'In'];

function HoleTile({ hole, strokes, needsCheck, picture, onPress }: ReviewedHole & { onPress: () => void }): ReactNode {
  const colors = useColors();
  const [fill, edge] = needsCheck ? [colors.notice, colors.onNotice] : [colors.tile, colors.tile];
  return (
    <Tap
      aria-label={`Hole ${hole}: ${strokes ?? 'blank'}${needsCheck ? ', to check' : ''}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: fill, borderColor: edge }]}
    >
      <Row spread>
        <AppText type="caption" tone="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
          {hole}
        </AppText>
        {needsCheck && <Icon name="alert-circle-outline" size={14} tone="onNotice" />}
      </Row>
      <Row gap={0} style={styles.reading}>
        {picture && <Image source={{ uri: picture }} aria-hidden style={styles.crop} />}
        <Fill>
          <AppText type={(strokes ?? 0) > 9 ? 'figureSmall' : 'figure'} align="center" allowFontScaling={false}>
            {strokes ?? '?'}
          </AppText>
        </Fill>
      </Row>
    </Tap>
  );
}

function NineTiles({ side, holes, total, disputedTotal, onPick }: ReviewedNine & Pick<Props, 'onPick'>): ReactNode {
  const { header } = useColors();
  return (
    <>
      <Row wrap gap={0} style={styles.tiles}>
        {holes.map((hole) => (
          <View key={hole.hole} style={styles.slot}>
            <HoleTile {...hole} onPress={() => onPick(hole.hole)} />
          </View>
        ))}
        <View style={styles.slot}>
          <View style={[styles.tile, { backgroundColor: header, borderColor: header }]}>
            <AppText type="caption" tone="onHeaderAccent" maxFontSizeMultiplier={1.2}>
              {SUM_NAMES[side]}
            </AppText>
            <AppText type="figure" tone="onHeader" align="center" allowFontScaling={false}>
              {total ?? '–'}
            </AppText>
          </View>
        </View>
      </Row>
      {disputedTotal !== null && (
        <ErrorText message={`These add up to ${total}, but the card’s ${SUM_NAMES[side]} makes it ${disputedTotal}.`} />
      )}
    </>
  );
}

interface Props {
  title: string;
  claimed: ClaimedRow;
  /** Gives the row up. */
  action: ReactNode;
  onPick: (hole: number) => void;
  onNotation: (notation: Notation) => void;
}

/** One player's row, each number beside its piece of the photo. */
export function RowReview({
  title,
  claimed: { nines, holes, notation },
  action,
  onPick,
  onNotation,
}: Props): ReactNode {
  const [gross, par] = [sumIfKnown(nines.map(({ total }) => total)), sumIfKnown(holes.map((hole) => hole.par))];
  return (
    <View role="group" aria-label={title}>
      <Panel style={styles.panel}>
        <Row>
          <AppText type="section" role="heading" aria-level={2} numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {action}
          <Fill />
          <AppText type="figureLarge" numberOfLines={1} style={styles.gross}>
            {gross ?? '–'}
            {gross !== null && par !== null && (
              <AppText tone="onSurfaceVariant">{` ${formatToPar(gross - par)}`}</AppText>
            )}
          </AppText>
        </Row>
        {nines.map((nine) => (
          <NineTiles key={nine.side} {...nine} onPick={onPick} />
        ))}
        <Row>
          <AppText type="detail" tone="onSurfaceVariant">
            Written as
          </AppText>
          <Fill>
            <Choice label="Written as" options={NOTATION_OPTIONS} value={notation} onChange={onNotation} />
          </Fill>
        </Row>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.sm + 2 },
  title: { flexShrink: 1 },
  gross: { flexShrink: 0 },
  tiles: { margin: -2, alignItems: 'stretch' },
  slot: { width: '20%', padding: 2 },
  tile: { flexGrow: 1, padding: 2, borderWidth: 1.5, borderRadius: RADIUS.chip },
  reading: { height: 32 },
  crop: { width: '50%', height: 32, borderRadius: 4 },
});
