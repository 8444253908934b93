import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../../theme/colors';
import icons from '../../theme/icons.json';
import { useColors } from '../../theme/theme';

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Paper passes a colour where the app passes a tone. */
  color?: string;
}

export const Icon = memo(function Icon({ name, size = 24, tone = 'primary', color }: Props): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={icons[name]} fill={color ?? colors[tone]} />
    </Svg>
  );
});
