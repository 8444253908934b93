import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { go } from '../../navigation/go';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

export function LegalLinks({ above }: { above?: string }): ReactNode {
  return (
    <View>
      {above ? (
        <AppText type="caption" tone="onSurfaceVariant" align="center">
          {above}
        </AppText>
      ) : null}
      <Row wrap gap={0} style={styles.links}>
        <ActionButton kind="quiet" label="Terms" onPress={() => go.to('Terms')} />
        <ActionButton kind="quiet" label="Privacy" onPress={() => go.to('Privacy')} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
