import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../theme/theme';
import { AppText } from '../../common/AppText';
import { Choice } from '../../common/Choice';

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

export function ChoiceSetting<Value>(props: ComponentProps<typeof Choice<Value>>): ReactNode {
  return (
    <Setting label={props.label}>
      <Choice {...props} />
    </Setting>
  );
}

const styles = StyleSheet.create({
  setting: { gap: SPACE.xs },
});
