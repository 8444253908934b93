import { holeOnGround } from '@parlark/rules/distance/whereabouts';
import { requireOwnCard } from '@parlark/rules/round/access';
import { hasScoreOn } from '@parlark/rules/round/progress';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Backstage } from '../../components/common/Backstage';
import { dismissNotice, notify } from '../../components/common/feedback';
import { useMainAction } from '../../components/footer/mainAction';
import { TeeLine } from '../../components/games/TeeLine';
import { HoleHeader } from '../../components/hole/HoleHeader';
import { HoleStage } from '../../components/hole/HoleStage';
import { getPromptsMaxHeight } from '../../components/holeMap/framing';
import { useViewport } from '../../components/holeMap/useViewport';
import { WithRound } from '../../components/round/WithRound';
import { LastScoreStrip } from '../../components/scoreSheet/LastScoreStrip';
import { ScoreSheet } from '../../components/scoreSheet/ScoreSheet';
import { useCourse } from '../../hooks/course/useCourse';
import { useGpsKeptOn } from '../../hooks/location/useGps';
import { useShownHole } from '../../hooks/round/useShownHole';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import type { HoleParams } from './screens';

function HoleView({ record }: { record: RoundRecord }): ReactNode {
  const { id: roundId, holes: rows, courseId } = record.round;
  const { id: userId } = useMe();
  const own = requireOwnCard(record.players, userId);
  const isPlaying = own.status === 'in_progress';
  const course = useCourse(courseId, { download: isPlaying });
  const [stripHeight, setStripHeight] = useState(0);
  const [viewport, onLayout] = useViewport(stripHeight);
  const isFocused = useIsFocused();
  // The card, leaderboard and games open over this screen, so the fix stays warm behind them.
  useGpsKeptOn(isPlaying);

  const { shownRow, inPlay, open } = useShownHole(record, userId);
  const [sheetRow, setSheetRow] = useState<number | null>(null);
  const row = sheetRow ?? shownRow;
  const step = (by: number): void => open(rows.at((rows.indexOf(row) + by) % rows.length) ?? row);
  const isLast = row === rows.at(-1);

  function openSheet(): void {
    dismissNotice();
    setSheetRow(row);
  }

  function notifyIfWaiting(): void {
    if (row !== inPlay || !hasScoreOn(record, own, row)) return;
    notify(
      `Hole ${row} is waiting for the other scores.`,
      isLast ? undefined : { label: 'Next hole', onPress: () => step(1) },
    );
  }

  useMainAction(
    inPlay === null && isLast
      ? { label: 'Card', icon: 'table', onPress: () => go.to('Card', { roundId }) }
      : { label: 'Score', icon: 'pencil', onPress: openSheet },
  );

  return (
    <GestureHandlerRootView style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <Backstage isCovered={sheetRow !== null}>
        <HoleHeader
          record={record}
          player={own}
          row={row}
          ground={holeOnGround(course.data?.holes ?? [], record.round, row)}
          onStep={step}
          onOpen={open}
        />
        <View style={styles.fill} onLayout={onLayout}>
          {viewport && (
            <HoleStage {...{ record, row, course, viewport, isPlaying }} onStep={step} onOpen={open}>
              <TeeLine record={record} hole={row} maxHeight={getPromptsMaxHeight(viewport)} />
            </HoleStage>
          )}
        </View>
      </Backstage>
      {sheetRow !== null && (
        <ScoreSheet
          record={record}
          hole={sheetRow}
          onClose={() => setSheetRow(null)}
          onDismissed={notifyIfWaiting}
          onHoleScored={isLast ? undefined : () => step(1)}
        />
      )}
      <LastScoreStrip record={record} onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)} />
    </GestureHandlerRootView>
  );
}

export function HoleScreen({ roundId }: HoleParams['Hole']): ReactNode {
  return <WithRound roundId={roundId} title="Hole" Screen={HoleView} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
