import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { CARD_FONT_SCALE, CARD_TEXT, MAX_WIDE_COLUMN_COUNT, cardStyles } from './cardStyles';

export interface BandCell {
  key: string;
  figure: string | number | null;
  aside?: string;
}

interface Props {
  label: string;
  par?: string | number | null;
  index?: string;
  /** Undefined when the card has no history column. */
  usual: string | undefined;
  cells: BandCell[];
  isHead?: boolean;
}

/** A tinted row of the card: its headings, or one of its sums. */
export function BandRow({ label, par, index, usual, cells, isHead }: Props): ReactNode {
  const backgroundColor = useColors()[isHead ? 'header' : 'totals'];
  const text = { ...CARD_TEXT, type: 'label', tone: isHead ? 'onHeader' : 'onSurface' } as const;
  const asideSeparator = cells.length > MAX_WIDE_COLUMN_COUNT ? '\n' : ' ';
  return (
    <View
      role="group"
      aria-label={label}
      style={[cardStyles.row, cardStyles.lead, cardStyles[isHead ? 'head' : 'sums'], { backgroundColor }]}
    >
      <AppText {...text} style={cardStyles.hole}>
        {label}
      </AppText>
      <AppText {...text} style={cardStyles.par}>
        {par}
      </AppText>
      <AppText {...text} type="caption" style={cardStyles.index}>
        {index}
      </AppText>
      {usual !== undefined && (
        <AppText {...text} style={cardStyles.usual}>
          {usual}
        </AppText>
      )}
      {cells.map(({ key, figure, aside }) => (
        <AppText key={key} {...text} numberOfLines={aside ? 2 : 1} align="center" style={cardStyles.cell}>
          {figure ?? '–'}
          {aside && (
            <AppText {...CARD_FONT_SCALE} type="caption">
              {asideSeparator + aside}
            </AppText>
          )}
        </AppText>
      ))}
    </View>
  );
}
