import {
  editsForPast,
  requestForPast,
  type HoleEntries,
  type PastCard,
  type PastOuting as AnyPastOuting,
} from '@parlark/rules/round/past';
import { useAccount, useServices } from '../../contexts/appContexts';
import { finishingWrite } from '../../services/rounds/roundWrites';
import { usePlayingIndex } from '../handicap/usePlayingIndex';
import { useMe } from '../useMe';

/** Where and when a past round was played. */
export type PastOuting = AnyPastOuting & { course: { id: string } };

export interface PastRound extends PastOuting {
  source: 'manual' | 'photo';
  scores?: HoleEntries;
  adjustedGross?: number;
  guests?: Omit<PastCard, 'id'>[];
}

/** Saves a finished round through the outbox, so with no signal too, and gives its id. */
export function useSavePastRound(): (round: PastRound) => Promise<string> {
  const { rounds } = useAccount();
  const { newId } = useServices();
  const me = useMe();
  const handicapIndex = usePlayingIndex();

  return async ({ scores = [], guests = [], ...outing }) => {
    const id = newId();
    const own = { userId: me.id, name: me.displayName, handicapIndex, scores };
    const entry = { ...outing, id, cards: [own, ...guests].map((card) => ({ ...card, id: newId() })) };
    await rounds.start(requestForPast(entry));
    if (entry.adjustedGross === undefined) {
      await rounds.score(id, editsForPast(entry));
      await rounds.change(finishingWrite({ id, courseName: entry.course.name }, { isForAll: true }));
    }
    return id;
  };
}
