import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Tap } from '../common/Tap';

interface Props {
  label: string;
  isOn: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ToggleChip({ label, isOn, onPress, style }: Props): ReactNode {
  const { selected, surface, outline } = useColors();
  const look = { backgroundColor: isOn ? selected : surface, borderColor: isOn ? surface : outline };
  return (
    <Tap role="checkbox" aria-checked={isOn} onPress={onPress} style={[styles.chip, look, style]}>
      <AppText type="label" tone={isOn ? 'onSelected' : 'onSurface'} numberOfLines={1}>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: SPACE.sm + 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
