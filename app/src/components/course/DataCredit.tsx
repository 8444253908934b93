import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { TOUCH } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { reportFailure } from '../common/feedback';
import { Tap } from '../common/Tap';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function DataCredit(): ReactNode {
  return (
    <Tap role="link" onPress={() => void Linking.openURL(LICENCE_URL).catch(reportFailure)} style={styles.link}>
      <AppText type="caption" tone="onSurfaceVariant" align="center">
        Course data © OpenStreetMap contributors, ODbL
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH, justifyContent: 'center' },
});
