import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import type { IconName } from './Icon';

const MODES = {
  primary: 'contained',
  tonal: 'contained-tonal',
  outlined: 'outlined',
  quiet: 'text',
  danger: 'text',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({ label, onPress, kind = 'primary', icon, busy, disabled, style }: Props): ReactNode {
  const colors = useColors();
  return (
    <Button
      mode={MODES[kind]}
      icon={icon}
      disabled={disabled || busy}
      aria-busy={busy}
      // The label is a single line, which a larger scale would truncate.
      maxFontSizeMultiplier={1.3}
      onPress={() => onPress()}
      textColor={kind === 'danger' ? colors.error : undefined}
      style={[styles.pill, style]}
      contentStyle={styles.content}
      labelStyle={!icon && styles.plainLabel}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
  content: { minHeight: TOUCH },
  plainLabel: { marginHorizontal: SPACE.lg },
});
