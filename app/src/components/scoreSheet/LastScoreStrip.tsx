import type { RoundRecord } from '@parlark/rules/round/types';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { RADIUS, SHADOW, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { IconAction } from '../common/IconAction';
import { Row } from '../common/Row';
import { useFooterClearance } from '../footer/footerSize';
import { ScoreDetail } from './ScoreDetail';
import { ScoreSheet } from './ScoreSheet';
import { lastSitting, type Sitting } from './sitting';
import { useHoleEntries, whoseScore } from './useHoleEntries';

/** About the walk to the next tee, where the whole map is wanted. */
const LINGER_MS = 30_000;
/** In a shorter window the full strip would cover half the map, so it shows only the putts. */
const MIN_HEIGHT_FOR_FULL_STRIP = 700;

const putAway = (): void => lastSitting.setState(null, true);
const putAwayOnLeaving = (): (() => void) => putAway;

interface StripProps {
  record: RoundRecord;
  sitting: Sitting;
  onReopen: () => void;
}

function Strip({ record, sitting, onReopen }: StripProps): ReactNode {
  const { detailId, steps } = useStore(sitting.state);
  const entry = useHoleEntries(record, sitting.hole).find(({ player }) => player.id === detailId);
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_STRIP;
  const look = { backgroundColor: useColors().surface };
  useEffect(() => {
    const timer = setTimeout(putAway, LINGER_MS);
    return () => clearTimeout(timer);
  }, [steps]);

  function undo(): void {
    if (steps.at(-1)?.kind !== 'detail') onReopen();
    sitting.undo();
  }

  if (!entry) return null;
  return (
    <View role="region" aria-label="Last score" style={[styles.strip, look]}>
      <Row gap={0} style={styles.head}>
        <AppText type="detail" tone="onSurfaceVariant" numberOfLines={1} style={styles.title}>
          <AppText type="label">{whoseScore(entry)}</AppText> on hole {sitting.hole}
        </AppText>
        <IconAction icon="pencil" label={`Change hole ${sitting.hole}`} tone="onSurface" onPress={onReopen} />
        <IconAction icon="undo" label="Undo" tone="onSurface" onPress={undo} />
        <IconAction icon="close" label="Close" tone="onSurface" onPress={putAway} />
      </Row>
      <ScoreDetail entry={entry} puttsOnly={isShortWindow} onChange={sitting.changeDetail} />
    </View>
  );
}

/** Keeps the last score's putts, fairway and undo in reach, above the footer, after play has moved on. */
export function LastScoreStrip({ record, onLayout }: { record: RoundRecord } & Pick<ViewProps, 'onLayout'>): ReactNode {
  const bottom = useFooterClearance();
  const sitting = useStore(lastSitting);
  const isFocused = useIsFocused();
  const [reopened, setReopened] = useState<Sitting | null>(null);
  useFocusEffect(putAwayOnLeaving);

  return (
    <View onLayout={onLayout} style={[styles.dock, { bottom }]}>
      {reopened && (
        <ScoreSheet record={record} hole={reopened.hole} resumed={reopened} onClose={() => setReopened(null)} />
      )}
      {!reopened && isFocused && sitting?.roundId === record.round.id && (
        <Strip record={record} sitting={sitting} onReopen={() => setReopened(sitting)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: SPACE.sm, right: SPACE.sm },
  strip: {
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.hero,
    boxShadow: SHADOW.raised,
  },
  head: { marginRight: -SPACE.sm },
  title: { flex: 1, minWidth: 0 },
});
