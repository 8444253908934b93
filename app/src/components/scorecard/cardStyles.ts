import { StyleSheet } from 'react-native';
import { TYPE } from '../../theme/type';

/** The columns that every row of the card shares. Rows stretch, so that a whole card fills one screen. */
export const cardStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexBasis: 26, minHeight: 26, maxHeight: 48 },
  head: { flexGrow: 0, flexBasis: 30 },
  sums: { flexBasis: 'auto', paddingVertical: 3 },
  lead: { flexDirection: 'row', alignItems: 'center' },
  hole: { width: 44, textAlign: 'center' },
  par: { width: 26, textAlign: 'center' },
  index: { width: 20, textAlign: 'center' },
  usual: { width: 58, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dots: { ...TYPE.caption, position: 'absolute', top: -2, right: 2, letterSpacing: -1 },
  stackedDots: { top: 2, right: -1, width: 6, lineHeight: 6 },
});

/** With more player columns than this, a cell's secondary marks are stacked. */
export const MAX_WIDE_COLUMN_COUNT = 5;

/** The card's columns are fixed, so its text grows only a little. */
export const CARD_FONT_SCALE = { maxFontSizeMultiplier: 1.15 };
export const CARD_TEXT = { ...CARD_FONT_SCALE, numberOfLines: 1 };
