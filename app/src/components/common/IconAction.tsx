import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { TOUCH } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

export const IconAction = memo(function IconAction({ icon, label, onPress, tone, disabled }: Props): ReactNode {
  return (
    <Tap aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  target: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
