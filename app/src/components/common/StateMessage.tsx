import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../theme/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Says why there is nothing to show, and what to do next. */
export function StateMessage({ icon, title, detail, action }: StateMessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: useColors().primaryContainer }]}>
        <Icon name={icon} size={32} tone="onPrimaryContainer" />
      </View>
      <AppText type="title" align="center">
        {title}
      </AppText>
      {detail ? (
        <AppText type="detail" tone="onSurfaceVariant" align="center">
          {detail}
        </AppText>
      ) : null}
      {action && <ActionButton kind="outlined" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg },
  badge: { padding: SPACE.lg, borderRadius: RADIUS.pill, marginBottom: SPACE.xs },
  action: { marginTop: SPACE.sm },
});
