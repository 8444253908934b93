import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function Legend({ entries }: { entries: { label: string; color: string }[] }): ReactNode {
  return (
    <Row wrap gap={SPACE.md}>
      {entries.map(({ label, color }) => (
        <Row key={color} gap={6} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText type="caption" tone="onSurfaceVariant" style={styles.entry}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
