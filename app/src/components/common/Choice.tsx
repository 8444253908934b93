import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Tap } from './Tap';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tabs` is the square, edge-to-edge header; `pill` is a choice within a page. */
  shape?: 'pill' | 'tabs';
  disabled?: boolean;
}

/** One of a few options, side by side. */
export function Choice<Value>({ label, options, value, onChange, shape = 'pill', disabled }: Props<Value>): ReactNode {
  const colors = useColors();
  const isTabs = shape === 'tabs';
  const borderColor = colors.outline;
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles[shape], { borderColor, backgroundColor: colors.surface }]}
    >
      {options.map((option, position) => {
        const isChosen = option.value === value;
        return (
          <Tap
            key={position}
            {...(isTabs ? { role: 'tab', 'aria-selected': isChosen } : { role: 'radio', 'aria-checked': isChosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isTabs && styles.tab,
              !isTabs && position > 0 && { borderLeftWidth: 1, borderColor },
              isChosen && { backgroundColor: colors.selected },
            ]}
          >
            <AppText
              type="label"
              tone={isChosen ? 'onSelected' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', borderWidth: 1, borderRadius: TOUCH / 2 + 1, overflow: 'hidden' },
  tabs: { flexDirection: 'row' },
  tab: { flexBasis: 'auto', minWidth: '25%' },
  option: { flex: 1, minHeight: TOUCH, paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
});
