import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { openLink } from '../common/openLink';
import { Tap } from '../common/Tap';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

export function DataCredit(): ReactNode {
  return (
    <Tap role="link" onPress={() => openLink(LICENCE_URL)} style={styles.link}>
      <AppText type="caption" tone="onSurfaceVariant" align="center">
        Course data © OpenStreetMap contributors, ODbL
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH, justifyContent: 'center' },
});
