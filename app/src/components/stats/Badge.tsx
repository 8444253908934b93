import { span } from '@parlark/rules/numbers';
import { TROPHIES, type Tier, type TrophyCode } from '@parlark/rules/trophies/catalogue';
import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import icons from '../../theme/icons.json';
import { MEDALS } from '../../theme/medals';
import { useColors } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import type { IconName } from '../common/Icon';

const EMBLEMS: Record<TrophyCode, IconName | number> = {
  firstPar: 'golf',
  firstBirdie: 'bird',
  bounceBack: 'trending-up',
  break100: 100,
  break90: 90,
  break80: 80,
  parTrain: 'train',
  threeBirdies: 'music',
  noDoubles: 'check-circle',
  fiftyBirdies: 'bird',
  eagle: 'feather',
  ace: 1,
  sevenFairways: 'arrow-up',
  nineGreens: 'target',
  twelveFairways: 'ruler',
  sandSave: 'beach',
  chipIn: 'star',
  escapes: 'key-variant',
  onePuttRun: 'fire',
  noThreePutts: 'shield-lock-outline',
  under30Putts: 'crown',
  firstRound: 'golf-tee',
  tenRounds: 'flag-checkered',
  hundredRounds: 'trophy',
  threeCourses: 'map-marker',
  tenCourses: 'map-outline',
  allYear: 'calendar',
};

/** A ring of corners round the badge's centre, at each radius in turn. */
function rim(corners: number, radii: number[]): string {
  const points = span(0, corners - 1).map((at) => {
    const [angle, radius = 0] = [(2 * Math.PI * at) / corners, radii[at % radii.length]];
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

/** Each tier has its own outline, so that they differ by more than colour. */
const RIMS: Record<Tier, string> = { bronze: rim(48, [29]), silver: rim(6, [32]), gold: rim(28, [32, 27.5]) };

const RIBBONS = 'M-20 16L-28 44L-17 40L-10 49L-2 22ZM20 16L28 44L17 40L10 49L2 22Z';

export function Badge({
  code,
  isEarned,
  size = 72,
}: {
  code: TrophyCode;
  isEarned: boolean;
  size?: number;
}): ReactNode {
  const [colors, sheen] = [useColors(), useId()];
  const [emblem, { tier }] = [EMBLEMS[code], TROPHIES[code]];
  const metal = isEarned ? `url(#${sheen})` : colors.surfaceVariant;
  const ink = isEarned ? MEDALS[tier].light : colors.outline;
  return (
    <Svg width={size} height={size * 1.2} viewBox="-36 -36 72 86" aria-hidden>
      <Defs>
        <LinearGradient id={sheen} x1="0.2" y1="0" x2="0.8" y2="1">
          <Stop offset="0" stopColor={MEDALS[tier].light} />
          <Stop offset="1" stopColor={MEDALS[tier].dark} />
        </LinearGradient>
      </Defs>
      <Path d={RIBBONS} fill={isEarned ? colors.selected : colors.tile} />
      <Path d={RIMS[tier]} fill={metal} stroke={metal} strokeWidth={4} strokeLinejoin="round" />
      <Circle r={23} fill={isEarned ? colors.header : colors.tile} />
      {typeof emblem === 'number' ? (
        <Text y={7} fontSize={19} fontFamily={FONTS.bold} textAnchor="middle" fill={ink}>
          {emblem}
        </Text>
      ) : (
        <Path d={icons[emblem]} fill={ink} transform="scale(1.2) translate(-12 -12)" />
      )}
    </Svg>
  );
}
