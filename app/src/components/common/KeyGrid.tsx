import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import type { Option } from './Choice';
import { Tap } from './Tap';

interface Props<Value> {
  label: string;
  /** `name` is read out in place of a label that is cut short. */
  options: (Option<Value> & { name?: string })[];
  columns: number;
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One of many options, as rows of keys under a label. */
export function KeyGrid<Value>({ label, options, columns, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText type="detail" tone="onSurfaceVariant">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tap
              key={option.label}
              role="radio"
              aria-label={option.name}
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
            >
              <View style={[styles.key, { backgroundColor: isChosen ? colors.primary : colors.primaryContainer }]}>
                <AppText type="title" maxFontSizeMultiplier={1.2} tone={isChosen ? 'onPrimary' : 'onPrimaryContainer'}>
                  {option.label}
                </AppText>
              </View>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { minWidth: TOUCH, padding: 2 },
  key: { minHeight: TOUCH, borderRadius: RADIUS.chip, alignItems: 'center', justifyContent: 'center' },
});
