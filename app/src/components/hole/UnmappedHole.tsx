import type { CourseDetail, TeeHole } from '@parlark/rules/course/types';
import { inUnits, UNIT_NAMES } from '@parlark/rules/distance/units';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { SPACE } from '../../theme/theme';
import { AppText } from '../common/AppText';
import { HeroPanel } from '../common/HeroPanel';
import { Spinner, type Loadable } from '../common/Loaded';
import { Fill, Row } from '../common/Row';
import { StateMessage } from '../common/StateMessage';
import { controlsBottom, type Viewport } from '../holeMap/framing';

interface Props {
  figures: TeeHole;
  /** Null for a round whose course is not in the catalogue. */
  course: Loadable<CourseDetail> | null;
  viewport: Viewport;
  children: ReactNode;
}

function WhyNoMap({ course }: Pick<Props, 'course'>): ReactNode {
  const title = 'Distances unavailable';
  if (!course || course.data)
    return (
      <StateMessage
        icon="map-marker-off"
        title={title}
        detail="This hole isn’t mapped yet. Scoring still works, and you can map the green when you reach it."
      />
    );
  if (!course.error) return <Spinner />;
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={title}
      detail="This course isn’t on your phone yet, and needs a signal to download. Scoring still works."
      action={{ label: 'Try again', onPress: () => void course.refetch() }}
    />
  );
}

/** A hole with no map to show: what the card says of it, and the round's controls. */
export function UnmappedHole({ figures: { par, metres, strokeIndex }, course, viewport, children }: Props): ReactNode {
  const { units } = useMe();
  const facts = Object.entries({
    Par: par,
    [UNIT_NAMES[units]]: metres && inUnits(metres, units),
    Index: strokeIndex,
  }).filter(([, figure]) => figure !== null);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.page, { paddingBottom: controlsBottom(viewport) }]}>
      {facts.length > 0 && (
        <HeroPanel>
          <Row gap={0}>
            {facts.map(([label, figure]) => (
              <Fill key={label} accessible>
                <AppText
                  type="figureHero"
                  tone="onHeader"
                  align="center"
                  maxFontSizeMultiplier={1}
                  style={styles.figure}
                >
                  {figure}
                </AppText>
                <AppText type="label" tone="onHeaderAccent" align="center">
                  {label}
                </AppText>
              </Fill>
            ))}
          </Row>
        </HeroPanel>
      )}
      {children}
      <Fill style={styles.middle}>
        <WhyNoMap course={course} />
      </Fill>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  middle: { flexBasis: 'auto', flexShrink: 0, justifyContent: 'center' },
  figure: { fontSize: 42, lineHeight: 50 },
});
