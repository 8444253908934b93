import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { LABELS } from '../../theme/mapColors';
import { RADIUS } from '../../theme/theme';
import { FONTS } from '../../theme/type';
import { LABEL_FONT_SIZES, type PlacedLabel } from './labels';

export function MapLabel({ label: { kind, text, spoken, box } }: { label: PlacedLabel }): ReactNode {
  const { fill, ink } = LABELS[kind];
  const frame = { left: box.min.x, top: box.min.y, minWidth: box.max.x - box.min.x, height: box.max.y - box.min.y };
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.label, frame, { backgroundColor: fill }]}>
      <Text maxFontSizeMultiplier={1.15} style={[styles.text, { color: ink, fontSize: LABEL_FONT_SIZES[kind] }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  text: { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'], userSelect: 'none' },
});
