import type { Plan } from '@parlark/rules/round/plan';
import { useState } from 'react';
import { useServices } from '../contexts/appContexts';
import { useMe } from './useMe';
import { usePlayingIndex } from './usePlayingIndex';
import { useFinishedRounds } from './useRounds';

/**
 * A round being set up. Until the golfer edits their own entry, it follows their current handicap and the tee they asked
 * for or last played on the course, which may arrive after the screen opens.
 */
export function usePlan(start: Partial<Plan>, askedTeeId?: string): [Plan, (changes: Partial<Plan>) => void] {
  const me = useMe();
  const { newId } = useServices();
  const playingIndex = usePlayingIndex();
  const finished = useFinishedRounds().data;
  const [isOwnEdited, setIsOwnEdited] = useState(false);
  const [chosen, setChosen] = useState<Plan>(() => ({
    courseId: me.homeCourseId,
    routing: null,
    firstHole: null,
    players: [{ id: newId(), userId: me.id, name: me.displayName, teeId: null, handicapIndex: null }],
    games: [],
    ...start,
  }));

  const players = chosen.players.map((player) => {
    if (player.userId !== me.id || isOwnEdited) return player;
    const lastTeeId = finished?.find(({ courseId }) => courseId === chosen.courseId)?.teeId ?? player.teeId;
    const teeId = (chosen.courseId === start.courseId && askedTeeId) || lastTeeId;
    return { ...player, teeId, handicapIndex: playingIndex ?? player.handicapIndex };
  });

  function change(changes: Partial<Plan>): void {
    if (changes.players && changes.players[0] !== players[0]) setIsOwnEdited(true);
    setChosen((plan) => ({ ...plan, ...changes }));
  }
  return [{ ...chosen, players }, change];
}
