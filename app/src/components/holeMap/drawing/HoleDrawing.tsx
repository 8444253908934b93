// Our own picture of a hole. Widths and offsets are in metres, and the light comes from the top left.
import type { CourseDetail } from '@parlark/rules/course/types';
import type { HolePlan } from '@parlark/rules/distance/holePlan';
import { span } from '@parlark/rules/numbers';
import { memo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useGroundColors, type GroundColors } from '../../../theme/mapColors';
import { Clipped } from './Clipped';
import { sketchHole, type Sketch } from './sketch';

interface LayerProps {
  sketch: Sketch;
  colors: GroundColors;
}

/** Nested, faint strokes fade a band out at its edges without a blur filter. */
const CORRIDOR_WIDTHS = [76, 68, 61, 55, 49, 44, 39, 34, 28];

function Rough({ sketch, colors }: LayerProps): ReactNode {
  // Where no fairway is mapped, a brighter band shows the way without claiming an edge.
  const corridor = sketch.own('fairway')
    ? { stroke: colors.firstCut, strokeOpacity: 0.06 }
    : { stroke: colors.fairway, strokeOpacity: 0.1 };
  return (
    <>
      <Path d={sketch.all('grounds')} fill={colors.rough} fillOpacity={0.45} />
      {[100, 70].map((width) => (
        <Path key={width} d={sketch.linesOfPlay} stroke={colors.rough} strokeOpacity={0.25} strokeWidth={width} />
      ))}
      <Path d={sketch.all('rough')} fill={colors.longGrass} fillOpacity={0.3} />
      {sketch.mottles.map((path, layer) => (
        <Path key={layer} d={path} stroke={colors.mottle} strokeOpacity={0.06} strokeWidth={54 - layer * 18} />
      ))}
      {CORRIDOR_WIDTHS.map((width) => (
        <Path key={width} d={sketch.ownLineOfPlay} {...corridor} strokeWidth={width} />
      ))}
      <Path d={sketch.all('wood')} fill={colors.wood} />
    </>
  );
}

/** Mowing stripes: one very wide dashed line, cut to the shape. */
function Mown({ path, width, color }: { path: string; width: number; color: string }): ReactNode {
  return (
    <Clipped to={path}>
      <Path
        d="M-250 -500L650 1300"
        stroke={color}
        strokeOpacity={0.09}
        strokeWidth={1200}
        strokeLinecap="butt"
        strokeDasharray={[width, width]}
      />
    </Clipped>
  );
}

function Fairways({ sketch, colors }: LayerProps): ReactNode {
  const own = sketch.own('fairway');
  return (
    <>
      <Path d={sketch.all('fairway')} fill={colors.fairway} fillOpacity={0.4} />
      <Path d={own} stroke={colors.firstCut} strokeWidth={5} />
      <Path d={own} fill={colors.fairway} />
      <Mown path={own} width={9} color={colors.stripe} />
    </>
  );
}

function Water({ sketch, colors }: LayerProps): ReactNode {
  const [ponds, streams] = [sketch.all('water'), sketch.all('stream')];
  return (
    <>
      <Path d={streams} stroke={colors.bank} strokeWidth={4.5} />
      <Path d={ponds} stroke={colors.bank} strokeWidth={2.2} />
      <Path d={streams} stroke={colors.water} strokeWidth={3} />
      <Path d={ponds} fill={colors.water} />
      <Clipped to={ponds}>
        {[11, 6, 2].map((width) => (
          <Path key={width} d={ponds} stroke={colors.shallows} strokeOpacity={0.28} strokeWidth={width} />
        ))}
      </Clipped>
    </>
  );
}

function TeesAndGreens({ sketch, colors }: LayerProps): ReactNode {
  const [tees, green] = [sketch.own('tee'), sketch.own('green')];
  return (
    <>
      <Path d={sketch.all('tee') + sketch.all('green')} fill={colors.green} fillOpacity={0.45} />
      <G transform="translate(0.5 -0.6)" stroke={colors.shadow} strokeOpacity={0.18}>
        <Path d={tees} strokeWidth={0.8} />
        <Path d={green} strokeWidth={4} />
      </G>
      <Path d={tees} fill={colors.tee} />
      <Path d={green} stroke={colors.fringe} strokeWidth={3.6} />
      <Path d={green} fill={colors.green} />
      <Mown path={green + tees} width={2.5} color={colors.stripe} />
    </>
  );
}

function Bunkers({ sketch, colors }: LayerProps): ReactNode {
  const sand = sketch.all('bunker');
  return (
    <>
      <Path d={sand} stroke={colors.shadow} strokeOpacity={0.16} strokeWidth={1.4} />
      <Path d={sand} fill={colors.sandShade} />
      <Clipped to={sand}>
        <Path d={sand} fill={colors.sand} fillOpacity={0.5} transform="translate(0.4 -0.5)" />
        <Path d={sketch.own('bunker')} fill={colors.sand} transform="translate(0.4 -0.5)" />
      </Clipped>
    </>
  );
}

function Trees({ sketch: { groves }, colors }: LayerProps): ReactNode {
  const lit = (width: number, share: number): string => `translate(${-width * share} ${width * share})`;
  return (
    <>
      <G stroke={colors.shadow} strokeOpacity={0.26}>
        {groves.map(({ path, width }) => (
          <Path key={width} d={path} strokeWidth={width} transform={lit(width, -0.2)} />
        ))}
      </G>
      {groves.map(({ path, width }, kind) => (
        <G key={width}>
          <Path d={path} stroke={colors.crowns[kind]} strokeWidth={width} />
          <Path d={path} stroke={colors.crownLights[kind]} strokeWidth={width * 0.68} transform={lit(width, 0.09)} />
        </G>
      ))}
    </>
  );
}

export const HoleDrawing = memo(function HoleDrawing(props: { course: CourseDetail; plan: HolePlan }): ReactNode {
  const { hole, flag } = props.plan;
  const colors = useGroundColors();
  const layer = { sketch: sketchHole(props.course, props.plan), colors };
  return (
    <>
      <Rough {...layer} />
      <Fairways {...layer} />
      <Water {...layer} />
      <Path d={layer.sketch.all('path')} stroke={colors.path} strokeOpacity={0.6} strokeWidth={1.8} />
      <TeesAndGreens {...layer} />
      {hole.greenCentre &&
        hole.green.length === 0 &&
        // Its outline is unknown, so it gets no edge.
        span(8, 18).map((radius) => (
          <Circle key={radius} cx={flag.x} cy={flag.y} r={radius} fill={colors.green} fillOpacity={0.13} />
        ))}
      <Bunkers {...layer} />
      <Trees {...layer} />
    </>
  );
});
