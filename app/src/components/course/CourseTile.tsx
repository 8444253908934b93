import { placeOf } from '@parlark/rules/course/labels';
import { isPlaced } from '@parlark/rules/course/position';
import type { Course } from '@parlark/rules/course/types';
import { metresBetween, type Point } from '@parlark/rules/distance/point';
import { countOf } from '@parlark/rules/format';
import type { Units } from '@parlark/rules/golfer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDownloaded } from '../../hooks/course/useDownloads';
import { useMe } from '../../hooks/useMe';
import type { Tone } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Panel } from '../common/Panel';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';

const ROAD_UNITS: Record<Units, [metres: number, symbol: string]> = { yards: [1609.344, 'mi'], metres: [1000, 'km'] };

function formatJourney(metres: number, units: Units): string {
  const [metresEach, symbol] = ROAD_UNITS[units];
  const distance = metres / metresEach;
  return `${distance < 9.95 ? distance.toFixed(1) : Math.round(distance).toLocaleString()} ${symbol}`;
}

export function describeCourse(course: Course): string {
  return [placeOf(course), course.holes && countOf(course.holes, 'hole')].filter(Boolean).join(' · ');
}

/** What a course has. */
export function CourseTags({ course, isDownloaded }: { course: Course; isDownloaded?: boolean }): ReactNode {
  const { hasGps, hasRatings, hasGreenMap, confirmed } = course;
  if (!hasGps && !hasRatings && !hasGreenMap && confirmed && !isDownloaded) return null;
  return (
    <Row wrap gap={6}>
      {hasGps && <Tag icon="crosshairs-gps" label="GPS" />}
      {hasRatings && <Tag label="Ratings" />}
      {hasGreenMap && <Tag label="Green maps" />}
      {isDownloaded && <Tag kind="solid" icon="check" label="Offline" />}
      {!confirmed && <Tag kind="notice" label="Golfer’s unconfirmed entry" />}
    </Row>
  );
}

interface Props {
  course: Course;
  /** Where the golfer is. */
  from: Point | null;
  onPress: () => void;
  tone?: Tone;
}

export function CourseTile({ course, from, onPress, tone }: Props): ReactNode {
  const [{ units }, isDownloaded] = [useMe(), useIsDownloaded(course.id)];
  return (
    <Panel onPress={onPress} tone={tone}>
      <Row style={styles.top}>
        <Fill>
          <AppText type="title">{course.name}</AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {describeCourse(course)}
          </AppText>
        </Fill>
        {from && isPlaced(course) && (
          <AppText type="figureSmall" tone="primary">
            {formatJourney(metresBetween(from, course), units)}
          </AppText>
        )}
      </Row>
      <CourseTags course={course} isDownloaded={isDownloaded} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
});
