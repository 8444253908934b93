import { isRough, type Fix } from '@parlark/rules/distance/fix';
import type { GreenDistances } from '@parlark/rules/distance/green';
import { inUnits } from '@parlark/rules/distance/units';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { RADIUS, SHADOW, SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** The card in the map's top corner. */
export function CornerCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      role="group"
      aria-label="Distance to the green"
      style={[styles.card, { backgroundColor: useColors().surface }]}
    >
      {children}
    </View>
  );
}

export function YardageCard({ distances, fix }: { distances: GreenDistances; fix: Fix }): ReactNode {
  const { units } = useMe();
  const figure = (metres: number | null): string =>
    metres === null ? '–' : `${isRough(fix) ? '~' : ''}${inUnits(metres, units)}`;
  const centre = figure(distances.centre);
  const edge = (label: string, part: 'front' | 'back'): ReactNode => (
    <Row spread accessible gap={SPACE.xs}>
      <AppText type="detail" tone="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
      <AppText testID={`green-${part}`} type="figure" maxFontSizeMultiplier={1.1}>
        {figure(distances[part])}
      </AppText>
    </Row>
  );

  return (
    <CornerCard>
      {edge('Back', 'back')}
      <View accessible role="img" aria-label={`Centre ${centre} ${units}`}>
        <AppText
          testID="green-centre"
          type="figureHero"
          tone="primary"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.centre, centre.length > 3 && styles.long]}
        >
          {centre}
        </AppText>
      </View>
      {edge('Front', 'front')}
    </CornerCard>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.md,
    minWidth: 130,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.hero,
    boxShadow: SHADOW.raised,
  },
  centre: { letterSpacing: -1.5 },
  long: { fontSize: 42 },
});
