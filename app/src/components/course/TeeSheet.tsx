import type { ReactNode } from 'react';
import { useCourse } from '../../hooks/course/useCourse';
import { go } from '../../navigation/go';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { TeeChoice } from './TeeChoice';

interface Props {
  courseId: string;
  teeId: string | undefined;
  onChoose: (teeId: string) => void;
}

export function TeeOptions({ courseId, teeId, onChoose }: Props): ReactNode {
  return (
    <Loaded from={useCourse(courseId)}>
      {({ tees }) => <TeeChoice tees={tees} teeId={teeId} onChoose={onChoose} />}
    </Loaded>
  );
}

/** Children are further rows. */
export function TeeSheet({
  onChoose,
  onClose,
  children,
  ...shown
}: Props & { onClose: () => void; children?: ReactNode }): ReactNode {
  return (
    <Sheet flush title="Which tee?" onClose={onClose}>
      <TeeOptions
        {...shown}
        onChoose={(teeId) => {
          onChoose(teeId);
          onClose();
        }}
      />
      <MenuRow
        icon="plus"
        title="Type a tee from the card"
        onPress={() => {
          onClose();
          go.to('TeeEditor', { courseId: shown.courseId });
        }}
      />
      {children}
    </Sheet>
  );
}
