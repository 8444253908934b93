import { numberable } from '@parlark/rules/course/changes';
import type { CourseDetail } from '@parlark/rules/course/types';
import { useState, type ReactNode } from 'react';
import { go } from '../../navigation/go';
import { AppText } from '../common/AppText';
import { MenuRow } from '../common/MenuRow';
import { Panel } from '../common/Panel';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { MapGreenSheet } from './MapGreenSheet';

export function CourseFixes({ detail }: { detail: CourseDetail }): ReactNode {
  const {
    holes,
    course: { id: courseId },
  } = detail;
  const [mapping, setMapping] = useState<number | 'choosing' | null>(null);
  const close = (): void => setMapping(null);
  return (
    <Section title="Improve this course">
      <Panel flush>
        <MenuRow
          icon="golf-tee"
          title="Add a tee"
          detail="From the paper card"
          onPress={() => go.to('TeeEditor', { courseId })}
        />
        <MenuRow
          icon="map-marker-plus"
          title="Map a green"
          detail={`${holes.filter(({ greenCentre }) => greenCentre).length} of ${holes.length} mapped`}
          onPress={() => setMapping('choosing')}
        />
        {numberable(detail).length > 0 && (
          <MenuRow
            icon="numeric"
            title="Hole numbers"
            detail="Say which hole is which"
            onPress={() => go.to('NumberHoles', { courseId })}
          />
        )}
      </Panel>
      <AppText type="detail" tone="onSurfaceVariant">
        Your changes apply at once for you and your group, and for everyone when they are confirmed.
      </AppText>
      {mapping === 'choosing' && (
        <Sheet title="Which green are you on?" flush onClose={close}>
          {holes.map(({ number, greenCentre }) => (
            <MenuRow
              key={number}
              icon={greenCentre ? 'flag' : 'flag-outline'}
              title={`Hole ${number}`}
              detail={greenCentre ? 'Mapped' : 'Not mapped'}
              onPress={() => setMapping(number)}
            />
          ))}
        </Sheet>
      )}
      {typeof mapping === 'number' && <MapGreenSheet courseId={courseId} hole={mapping} onClose={close} />}
    </Section>
  );
}
