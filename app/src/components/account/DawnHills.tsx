import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { DAWN } from '../../theme/dawnColors';
import { useColors } from '../../theme/theme';

const FAR_HILL = 'M0 262C40 238 84 236 132 256S220 270 262 258S350 236 390 250V420H0Z';
const MID_HILL = 'M0 276C52 296 96 292 150 280S250 272 300 280S364 280 390 272V420H0Z';
const NEAR_HILL = 'M0 326C60 312 110 318 168 304S300 284 390 308V420H0Z';
const FAIRWAY =
  'M20 420C30 362 120 352 176 338C214 328 204 312 238 304C280 296 338 304 332 318C326 332 268 334 258 348C250 362 290 380 280 420Z';
const MOWING = 'M150 326L300 338L290 345L130 332ZM90 340L290 354L290 364L60 349ZM30 360L300 377L300 392L10 373Z';
const BUNKER =
  'M288 344C294 335 314 337 326 332C342 327 358 332 352 340C346 347 330 345 318 349C304 353 284 351 288 344Z';
const FOREGROUND = 'M0 386C70 362 140 372 210 388S340 396 390 372V421H0Z';

/** The foot of each trunk, and the radius of its crown. */
const TREES = [
  [22, 322, 15],
  [48, 320, 20],
  [76, 318, 13],
  [158, 284, 7],
  [171, 283, 10],
  [356, 302, 11],
  [377, 307, 15],
] as const;

function Tree({ x, y, r }: { x: number; y: number; r: number }): ReactNode {
  return (
    <G>
      <Rect x={x - r / 10} y={y - r} width={r / 5} height={r} fill={DAWN.tree} />
      <Ellipse cx={x} cy={y - r * 1.5} rx={r} ry={r * 1.15} fill={DAWN.tree} />
      <Ellipse cx={x + r / 4} cy={y - r * 1.7} rx={r * 0.65} ry={r * 0.8} fill={DAWN.treeLight} />
    </G>
  );
}

/** A hole at first light. It fills its parent from the foot up, and its nearest hill runs into the page below. */
export function DawnHills(): ReactNode {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 404"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.2" stopColor={DAWN.skyTop} />
          <Stop offset="1" stopColor={DAWN.skyFoot} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset="0.2" stopColor={DAWN.glow} stopOpacity={0.5} />
          <Stop offset="1" stopColor={DAWN.glow} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={`${id}fairway`}>
          <Path d={FAIRWAY} />
        </ClipPath>
      </Defs>
      <Rect width={390} height={290} fill={`url(#${id}sky)`} />
      <Ellipse cx={204} cy={266} rx={130} ry={64} fill={`url(#${id}glow)`} />
      <Circle cx={204} cy={266} r={26} fill={DAWN.sun} />
      <Path d={FAR_HILL} fill={DAWN.farHill} />
      <Path d={MID_HILL} fill={DAWN.midHill} />
      <Path d={NEAR_HILL} fill={DAWN.nearHill} />
      <Path d={FAIRWAY} fill={DAWN.fairway} />
      <Path d={MOWING} fill={DAWN.mowing} clipPath={`url(#${id}fairway)`} />
      <Ellipse cx={278} cy={313} rx={41} ry={9} fill={DAWN.green} />
      <Path d={BUNKER} fill={DAWN.sand} />
      <Ellipse cx={286} cy={313} rx={4} ry={1.4} fill={DAWN.tree} />
      <Rect x={285} y={263} width={2} height={50} rx={1} fill={DAWN.flagstick} />
      <Path d="M287 264L308 271L287 279Z" fill={DAWN.sun} />
      <Circle cx={262} cy={314} r={2} fill={DAWN.flagstick} />
      {TREES.map(([x, y, r]) => (
        <Tree key={x} x={x} y={y} r={r} />
      ))}
      <Path d={FOREGROUND} fill={useColors().background} />
    </Svg>
  );
}
