import type { TeeFigures } from '@parlark/rules/course/types';
import type { Round, ScoreChanges } from '@parlark/rules/round/types';
import { randomUUID } from 'expo-crypto';
import { useAccount } from '../contexts/appContexts';
import { useMe } from './useMe';
import { usePlayingIndex } from './usePlayingIndex';

/** Where and when a past round was played. */
export interface PastOuting extends Pick<Round, 'date' | 'holes' | 'groundHoles'> {
  course: { id: string; name: string };
  teeId: string | null;
  /** Laid out by the card's rows, as `teeForCard` gives it. */
  tee: TeeFigures;
}

/** In the order of `holes`; null leaves a hole blank. */
type HoleEntries = (ScoreChanges | null)[];

export interface PastRound extends PastOuting {
  source: 'manual' | 'photo';
  scores?: HoleEntries;
  adjustedGross?: number;
  guests?: { name: string; scores: HoleEntries }[];
}

/** Saves a finished round through the outbox, so with no signal too, and gives its id. */
export function useSavePastRound(): (round: PastRound) => Promise<string> {
  const { rounds } = useAccount();
  const me = useMe();
  const handicapIndex = usePlayingIndex();

  return async ({ course, teeId, tee, date, holes, groundHoles, source, adjustedGross, scores = [], guests = [] }) => {
    const id = randomUUID();
    const cards = [{ userId: me.id, name: me.displayName, handicapIndex, scores }, ...guests].map(
      ({ scores: entries, ...player }) => ({ entries, player: { ...player, id: randomUUID(), tee } }),
    );
    const players = cards.map(({ player }) => player);
    const place = { courseId: course.id, courseName: course.name, teeId, holes, groundHoles };
    await rounds.start({ id, ...place, date, source, adjustedGross, players });
    if (adjustedGross !== undefined) return id;

    const edits = cards.flatMap(({ player, entries }) =>
      holes.flatMap((hole, position) => {
        const changes = entries[position];
        return changes ? { playerId: player.id, hole, changes } : [];
      }),
    );
    await rounds.score(id, edits);
    const label = `Finishing your round at ${course.name}`;
    await rounds.change({ route: 'POST /rounds/:id/complete', input: { params: { id } }, label, roundId: id });
    return id;
  };
}
