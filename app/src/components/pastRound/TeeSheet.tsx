import type { Tee } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';
import { useCourse } from '../../hooks/useCourse';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { describeTee } from '../round/PlayerForm';
import { OptionList } from '../together/OptionList';

interface Props {
  courseId: string;
  teeId: string | undefined;
  onChoose: (tee: Pick<Tee, 'id'>) => void;
  onClose: () => void;
  /** Further rows. */
  children?: ReactNode;
}

export function TeeSheet({ courseId, teeId, onChoose, onClose, children }: Props): ReactNode {
  const { units } = useMe();
  return (
    <Sheet flush title="Which tee?" onClose={onClose}>
      <Loaded from={useCourse(courseId)}>
        {({ tees }) => (
          <OptionList
            label="Tee"
            options={tees.map((tee) => ({ id: tee.id, title: tee.name, detail: describeTee(tee, units) }))}
            chosenId={teeId}
            onChoose={(id) => {
              onChoose({ id });
              onClose();
            }}
          />
        )}
      </Loaded>
      <MenuRow
        icon="plus"
        title="Type a tee from the card"
        onPress={() => {
          onClose();
          go.to('TeeEditor', { courseId });
        }}
      />
      {children}
    </Sheet>
  );
}
