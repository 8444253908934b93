import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useGpsKeptOn } from '../../hooks/location/useGps';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { reportFailure } from '../common/feedback';
import { Icon } from '../common/Icon';
import { CornerCard } from './YardageCard';

const REASONS = {
  searching: { icon: 'crosshairs-gps', title: 'Finding you…', detail: 'Waiting for GPS.' },
  offCourse: { icon: 'map-marker-off', title: 'Off course', detail: 'Distances show once you’re at the course.' },
  denied: {
    icon: 'crosshairs-off',
    title: 'Distances unavailable',
    detail: 'Allow location for Parlark to see them. Scoring still works.',
  },
  unavailable: {
    icon: 'crosshairs-off',
    title: 'No GPS signal',
    detail: 'Check that location is on. Scoring still works.',
  },
  noGreen: { icon: 'flag-outline', title: 'Green not mapped', detail: 'Stand on it to map it for next time.' },
} as const;

function AllowLocation(): ReactNode {
  const gps = useGpsKeptOn(false);
  // A browser's permission is changed beside the page, with no return to the app that would start the GPS again.
  return Platform.OS === 'web' ? (
    <ActionButton kind="tonal" label="Try again" onPress={() => gps.setInFront(true)} />
  ) : (
    <ActionButton kind="tonal" label="Settings" onPress={() => void Linking.openSettings().catch(reportFailure)} />
  );
}

/** Stands where the yardage would, and says why there is none. */
export function NoYardage({ reason }: { reason: keyof typeof REASONS }): ReactNode {
  const { icon, title, detail } = REASONS[reason];
  return (
    <CornerCard>
      <View role="status" style={styles.message}>
        <Icon name={icon} />
        <AppText type="title" maxFontSizeMultiplier={1.1}>
          {title}
        </AppText>
        <AppText type="caption" tone="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
        {reason === 'denied' && <AllowLocation />}
      </View>
    </CornerCard>
  );
}

const styles = StyleSheet.create({
  message: { width: 106, gap: SPACE.xs, paddingVertical: 2 },
});
