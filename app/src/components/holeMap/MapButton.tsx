import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, useColors } from '../../theme/theme';
import { Icon, type IconName } from '../common/Icon';
import { Tap } from '../common/Tap';

export const MAP_BUTTON_SIZE = 48;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Adds a padlock, for a control that is part of Pro. */
  isLocked?: boolean;
}

/** A control that floats over the map. */
export function MapButton({ icon, label, onPress, isLocked }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tap
      aria-label={isLocked ? `${label}, locked: part of Pro` : label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} />
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.gold }]}>
          <Icon name="lock" size={12} tone="onGold" />
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MAP_BUTTON_SIZE,
    height: MAP_BUTTON_SIZE,
    borderRadius: RADIUS.hero,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOW.raised,
  },
  lock: { position: 'absolute', top: -4, right: -4, padding: 4, borderRadius: RADIUS.pill },
});
