import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';

export function UnreadBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const backgroundColor = useColors().gold;
  if (count === 0) return null;
  return (
    <View role="img" aria-label={`${count} unread`} style={[styles.badge, { backgroundColor }, style]}>
      <AppText type="caption" weight="bold" tone="onGold" align="center" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
