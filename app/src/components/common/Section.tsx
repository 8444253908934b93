import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Row spread>
        <AppText type="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.sm },
  title: { flexShrink: 1 },
});
