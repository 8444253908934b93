import type { TeeFigures } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';
import { useCourse } from '../../hooks/course/useCourse';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { openTeeEditor } from './openTeeEditor';
import { TeeChoice } from './TeeChoice';

interface Props {
  courseId: string;
  teeId: string | undefined;
  /** `typedFigures` comes with a tee that was just saved in the tee editor. */
  onChoose: (teeId: string, typedFigures?: TeeFigures) => void;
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
          openTeeEditor({ courseId: shown.courseId }, onChoose);
        }}
      />
      {children}
    </Sheet>
  );
}
