import { Platform, StyleSheet, type TextStyle } from 'react-native';

/** A phone falls back to a system font for other scripts by itself; a browser has to be told. */
function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

/** Each weight is its own file, so styles choose a family and never set `fontWeight`. */
export const FONTS = {
  regular: family('Inter-Regular'),
  semibold: family('Inter-SemiBold'),
  bold: family('Inter-Bold'),
};

/** The most that text grows with the system's font size setting. */
export const MAX_FONT_SCALE = 1.6;

export type Weight = keyof typeof FONTS;

function words(weight: Weight, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: FONTS[weight], fontSize, lineHeight };
}

function figures(fontSize: number, lineHeight: number): TextStyle {
  return { ...words('bold', fontSize, lineHeight), fontVariant: ['tabular-nums'] };
}

export const TYPE = StyleSheet.create({
  pageTitle: words('bold', 24, 30),
  section: words('bold', 20, 26),
  title: words('semibold', 16, 22),
  body: words('regular', 16, 22),
  label: words('semibold', 14, 20),
  detail: words('regular', 14, 20),
  caption: words('regular', 12, 16),
  figureHero: figures(56, 62),
  figureLarge: figures(28, 34),
  figure: figures(22, 28),
  figureSmall: figures(16, 22),
});

export type TypeStyle = keyof typeof TYPE;
