import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Choice } from '../common/Choice';

export function LabelledChoice<Value>({
  error,
  ...choice
}: ComponentProps<typeof Choice<Value>> & { error?: string }): ReactNode {
  return (
    <View style={styles.group}>
      <AppText type="label" tone="onSurfaceVariant">
        {choice.label}
      </AppText>
      <Choice {...choice} />
      {error ? (
        <AppText role="alert" type="detail" tone="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs, marginBottom: SPACE.xs },
});
