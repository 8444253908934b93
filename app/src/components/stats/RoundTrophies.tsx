import { TROPHIES } from '@parlark/rules/trophies/catalogue';
import { trophyRoom } from '@parlark/rules/trophies/standing';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCareer } from '../../hooks/stats/useCareer';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';
import { Badge } from './Badge';

/** Announces the trophies that a round earned. */
export function RoundTrophies({ roundId }: { roundId: string }): ReactNode {
  const { data: career } = useCareer();
  const earned = useMemo(
    () => trophyRoom(career ?? []).filter((trophy) => trophy.roundId === roundId),
    [career, roundId],
  );
  if (earned.length === 0) return null;
  return (
    <Panel tone="notice" onPress={() => go.to('Trophies')}>
      <AppText type="title" tone="onNotice" align="center">
        This round earned {earned.length === 1 ? 'a trophy' : `${earned.length} trophies`}
      </AppText>
      <Row wrap gap={0} style={styles.badges}>
        {earned.map(({ code }) => (
          <View key={code} style={styles.badge}>
            <Badge code={code} isEarned size={52} />
            <AppText type="caption" weight="semibold" tone="onNotice" align="center">
              {TROPHIES[code].title}
            </AppText>
          </View>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'center', alignItems: 'flex-start', rowGap: SPACE.sm },
  badge: { width: 80, alignItems: 'center' },
});
