import { useState, type ReactNode } from 'react';
import { useCourse } from '../../hooks/course/useCourse';
import { ActionButton } from '../common/ActionButton';
import { MapGreenSheet } from './MapGreenSheet';

export function MapGreenButton({ courseId, hole }: { courseId: string; hole: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const mapped = useCourse(courseId, { download: true }).data?.holes[hole - 1];
  if (!mapped) return null;
  return (
    <>
      <ActionButton
        kind="tonal"
        icon="map-marker-plus"
        label={mapped.greenCentre ? 'Adjust green' : 'Map this green'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MapGreenSheet courseId={courseId} hole={hole} onClose={() => setIsOpen(false)} />}
    </>
  );
}
