import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../theme/theme';
import { AppText } from '../../common/AppText';

export function Setting({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.setting}>
      <AppText type="label" tone="onSurfaceVariant">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: SPACE.xs },
});
