import { clamp } from '@parlark/rules/numbers';
import { CORNERS_PROBLEM, inClockwiseOrder } from '@parlark/rules/scorecard/corners';
import { sidesOf } from '@parlark/rules/scorecard/review';
import type { Spot } from '@parlark/rules/scorecard/types';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { MarkedCorners } from '../../hooks/pastRound/useCardReading';
import type { CardPhoto } from '../../services/photo/cardPhoto';
import { RADIUS, SHADOW, useColors } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { notify } from '../common/feedback';
import { Section } from '../common/Section';
import { useMainAction } from '../footer/mainAction';
import { Handle } from '../holeMap/Handle';
import { PhotoPage } from './PhotoPage';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const NINE_NAMES = ['front', 'back'];

const startingBox = (left: number): Spot[] => [
  { x: left, y: 0.35 },
  { x: left + 0.36, y: 0.35 },
  { x: left + 0.36, y: 0.7 },
  { x: left, y: 0.7 },
];

const onPhoto = (share: number): number => clamp(share, 0, 1);

interface BoxProps {
  photo: CardPhoto;
  corners: Spot[];
  onChange: (corners: Spot[]) => void;
}

function DraggableBox({ photo, corners, onChange }: BoxProps): ReactNode {
  const colors = useColors();
  const [room, setRoom] = useState(0);
  const scale = Math.min(room / photo.width, (useWindowDimensions().height * 0.55) / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const spots = corners.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const box = `M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;

  return (
    <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)} style={styles.room}>
      <GestureHandlerRootView style={{ width, height }}>
        <Image source={{ uri: photo.uri }} aria-label="Your photo" style={{ width, height }} />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
          <Path d={`M0 0H${width}V${height}H0Z${box}`} fillRule="evenodd" fill={colors.backdrop} />
          <Path d={box} fill="none" stroke={colors.gold} strokeWidth={2} />
        </Svg>
        {spots.map((spot, at) => (
          <Handle
            key={at}
            label={`${CORNER_NAMES[at]} corner`}
            at={spot}
            onDrag={({ x, y }) => {
              const moved = { x: onPhoto(x / width), y: onPhoto(y / height) };
              onChange(corners.map((corner, other) => (other === at ? moved : corner)));
            }}
          >
            <View style={[styles.ring, { borderColor: colors.gold }]} />
          </Handle>
        ))}
      </GestureHandlerRootView>
    </View>
  );
}

interface Props {
  photo: CardPhoto;
  holes: readonly number[];
  onMarked: (corners: MarkedCorners) => void;
  onCancel: () => void;
}

/** Has the golfer box the scores of each nine in turn, where the reader could not find them. */
export function MarkScores({ photo, holes, onMarked, onCancel }: Props): ReactNode {
  const sides = sidesOf(holes);
  const [side, setSide] = useState(sides[0] ?? 0);
  const [boxes, setBoxes] = useState([startingBox(0.12), startingBox(0.54)]);
  const corners = boxes[side] ?? [];
  const isLast = side === sides.at(-1);

  function onward(): void {
    if (!inClockwiseOrder(corners)) notify(CORNERS_PROBLEM);
    else if (isLast) onMarked(boxes.map((box, at) => (sides.includes(at) ? box : undefined)));
    else setSide(side + 1);
  }
  useMainAction({ label: isLast ? 'Read' : 'Next nine', icon: isLast ? 'check' : 'arrow-right', onPress: onward });

  return (
    <PhotoPage>
      <Section title={`Mark the ${NINE_NAMES[side]} nine`}>
        <AppText type="detail" tone="onSurfaceVariant">
          Drag the corners round the scores for its nine holes. Leave out names and totals.
        </AppText>
      </Section>
      <DraggableBox
        photo={photo}
        corners={corners}
        onChange={(moved) => setBoxes(boxes.map((box, at) => (at === side ? moved : box)))}
      />
      <ActionButton kind="quiet" label="Cancel" onPress={onCancel} />
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center' },
  ring: { width: 28, height: 28, borderWidth: 3, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised },
});
