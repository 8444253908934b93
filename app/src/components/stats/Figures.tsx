import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../../theme/theme';
import { AppText } from '../common/AppText';

interface Props {
  figures: [label: string, figure: string][];
  columns?: number;
  /** At the foot of a `HeroPanel`, under a rule. */
  onHero?: boolean;
}

/** Figures side by side, each over its label. */
export function Figures({ figures, columns = figures.length, onHero }: Props): ReactNode {
  const borderColor = useColors().headerRule;
  return (
    <View style={[styles.grid, onHero && styles.ruled, { borderColor }]}>
      {figures.map(([label, figure]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${figure}`}
          style={{ width: `${Math.floor(100 / columns)}%` }}
        >
          <AppText type="figure" maxFontSizeMultiplier={1.25} align="center" tone={onHero ? 'onHeader' : 'onSurface'}>
            {figure}
          </AppText>
          <AppText type="caption" align="center" tone={onHero ? 'onHeaderAccent' : 'onSurfaceVariant'}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACE.md },
  ruled: { borderTopWidth: 1, marginTop: SPACE.md, paddingTop: SPACE.md },
});
