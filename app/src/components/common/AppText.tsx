import { memo, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { FONTS, MAX_FONT_SCALE, TYPE, type TypeStyle, type Weight } from '../../theme/type';

interface Props extends TextProps {
  type?: TypeStyle;
  tone?: Tone;
  weight?: Weight;
  align?: TextStyle['textAlign'];
}

export const AppText = memo(function AppText({
  type = 'body',
  tone = 'onSurface',
  weight,
  align,
  style,
  ...rest
}: Props): ReactNode {
  const own = { color: useColors()[tone], textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={type === 'figureHero' ? 1.15 : MAX_FONT_SCALE}
      aria-level={rest.role === 'heading' ? 1 : undefined}
      {...rest}
      style={[TYPE[type], own, weight && { fontFamily: FONTS[weight] }, style]}
    />
  );
});
