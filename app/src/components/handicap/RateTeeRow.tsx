import type { TeeFigures } from '@parlark/rules/course/types';
import { requireOwnCard } from '@parlark/rules/round/access';
import { ratingFor } from '@parlark/rules/round/layout';
import { getRatingChanges } from '@parlark/rules/round/rateCard';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useCourse } from '../../hooks/course/useCourse';
import { notify, reportFailure } from '../common/feedback';
import { MenuRow } from '../common/MenuRow';
import { openTeeEditor } from '../course/openTeeEditor';
import { TeeSheet } from '../course/TeeSheet';

/** Lets a round that was played off an unrated tee take a rating afterwards. */
export function RateTeeRow({ record, courseId }: { record: RoundRecord; courseId: string }): ReactNode {
  const { rounds, userId } = useAccount();
  const { id: roundId, holes, courseName } = record.round;
  const own = requireOwnCard(record.players, userId);
  const tees = useCourse(courseId).data?.tees ?? [];
  const [isChoosing, setIsChoosing] = useState(false);

  function rateCard(teeId: string, figures: TeeFigures): void {
    const changes = getRatingChanges(record, own, figures);
    if (!ratingFor(changes.tee, holes)) return notify(`${figures.name} has no rating for these holes.`);
    const input = { params: { id: roundId, playerId: own.id }, body: { teeId, ...changes } };
    const label = `Your tee at ${courseName}`;
    rounds.change({ route: 'PUT /rounds/:id/players/:playerId', input, label, roundId }).catch(reportFailure);
  }

  function chooseTee(teeId: string, typedFigures?: TeeFigures): void {
    const listed = tees.find(({ id }) => id === teeId);
    if (typedFigures) rateCard(teeId, typedFigures);
    else if (listed && ratingFor(getRatingChanges(record, own, listed).tee, holes)) rateCard(teeId, listed);
    else openTeeEditor({ courseId, teeId }, rateCard);
  }

  return (
    <>
      <MenuRow
        icon="golf-tee"
        title="Add the rating"
        detail="Choose your tee, and type its rating if it has none"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TeeSheet courseId={courseId} teeId={undefined} onChoose={chooseTee} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
