// Paper's Babel plugin does not know MD3LightTheme or MD3DarkTheme, so importing either would bundle all of Paper.
import { DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, lightColors, type Colors } from './colors';
import { FONTS } from './type';

type AppTheme = MD3Theme & { colors: Colors };

const fonts = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([role, style]) => {
    const fontFamily = /^(body|default)/.test(role) ? FONTS.regular : FONTS.semibold;
    return [role, { ...style, fontFamily, fontWeight: 'normal', letterSpacing: 0 }];
  }),
) as MD3Theme['fonts'];

export const THEMES: Record<'light' | 'dark', AppTheme> = {
  light: { ...DefaultTheme, fonts, colors: lightColors },
  dark: { ...DefaultTheme, dark: true, mode: 'adaptive', fonts, colors: darkColors },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { chip: 8, card: 12, hero: 16, sheet: 24, pill: 999 };
export const SHADOW = { card: '0 1px 3px rgba(0, 0, 0, 0.25)', raised: '0 2px 10px rgba(0, 0, 0, 0.3)' };

/** The least that anything tappable measures. */
export const TOUCH = 44;

/** The app's width in a desktop window. */
export const FRAME_WIDTH = 440;

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
