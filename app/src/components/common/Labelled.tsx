import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from './AppText';

/** Controls under a small heading. */
export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <AppText type="label" tone="onSurfaceVariant">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
