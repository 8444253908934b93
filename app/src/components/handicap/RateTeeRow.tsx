import { requireOwnCard } from '@parlark/rules/round/access';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useCourse } from '../../hooks/course/useCourse';
import { useGroupActions } from '../../hooks/round/useGroupActions';
import { go } from '../../navigation/go';
import { MenuRow } from '../common/MenuRow';
import { TeeSheet } from '../course/TeeSheet';

/** Lets a round that was played off an unrated tee take a rating afterwards. */
export function RateTeeRow({ record, courseId }: { record: RoundRecord; courseId: string }): ReactNode {
  const { id, userId, name, teeId, tee, handicapIndex } = requireOwnCard(record.players, useAccount().userId);
  const actions = useGroupActions(record, useCourse(courseId).data?.tees ?? []);
  const [isChoosing, setIsChoosing] = useState(false);
  const close = (): void => setIsChoosing(false);

  function openTeeEditor(): void {
    close();
    go.to('TeeEditor', { courseId, teeId: teeId ?? undefined });
  }

  return (
    <>
      <MenuRow icon="golf-tee" title="Choose a rated tee" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <TeeSheet
          courseId={courseId}
          teeId={undefined}
          onChoose={(chosenId) => actions.save({ id, userId, name, handicapIndex, teeId: chosenId }, close)}
          onClose={close}
        >
          <MenuRow icon="pencil" title={`Type the rating of ${tee.name}`} onPress={openTeeEditor} />
        </TeeSheet>
      )}
    </>
  );
}
