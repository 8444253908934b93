import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Tap } from './Tap';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. The whole row is the switch, which makes it an easy target. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const colors = useColors();
  const [track, thumb] = value ? [colors.selected, colors.onSelected] : [colors.surfaceVariant, colors.outline];
  const picture = (
    <View style={[styles.track, value && styles.on, { backgroundColor: track }]}>
      <View style={[styles.thumb, { backgroundColor: thumb }]} />
    </View>
  );
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <MenuRow {...row} end={picture} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
