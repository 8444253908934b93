import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO } from '../../theme/logo';
import { useColors } from '../../theme/theme';

/** The mark, for a dark green ground. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={LOGO.green} fill={colors.rim} />
      <Path d={LOGO.lark} fill={colors.gold} />
      <Path d={LOGO.stick} fill={colors.onHeader} />
    </Svg>
  );
}
