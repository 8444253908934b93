import { atTodaysHandicap, type Plan } from '@parlark/rules/round/plan';
import { useState } from 'react';
import { useServices } from '../../contexts/appContexts';
import { useContacts } from '../friends/useContacts';
import { usePlayingIndex } from '../handicap/usePlayingIndex';
import { useMe } from '../useMe';
import { useFinishedRounds } from './useRounds';

/**
 * A round being set up. Until an entry is edited it follows that golfer's current handicap, and the golfer's own follows
 * the tee they asked for or last played on the course. All of these may arrive after the screen opens.
 */
export function usePlan(start: Partial<Plan>, askedTeeId?: string): [Plan, (changes: Partial<Plan>) => void] {
  const me = useMe();
  const { newId } = useServices();
  const friends = useContacts('friend').data ?? [];
  const golfers = [{ id: me.id, estimate: usePlayingIndex() }, ...friends];
  const finished = useFinishedRounds().data;
  const [editedIds, setEditedIds] = useState<string[]>([]);
  const [chosen, setChosen] = useState<Plan>(() => ({
    courseId: me.homeCourseId,
    routing: null,
    firstHole: null,
    players: [{ id: newId(), userId: me.id, name: me.displayName, teeId: null, handicapIndex: null }],
    games: [],
    ...start,
  }));

  const players = chosen.players.map((player) => {
    if (editedIds.includes(player.id)) return player;
    if (player.userId !== me.id) return atTodaysHandicap(player, golfers);
    const lastTeeId = finished?.find(({ courseId }) => courseId === chosen.courseId)?.teeId ?? player.teeId;
    const teeId = (chosen.courseId === start.courseId && askedTeeId) || lastTeeId;
    return atTodaysHandicap({ ...player, teeId }, golfers);
  });

  function change(changes: Partial<Plan>): void {
    const edited = (changes.players ?? []).filter((player) => !players.includes(player));
    setEditedIds((ids) => [...ids, ...edited.map(({ id }) => id)]);
    setChosen((plan) => ({ ...plan, ...changes }));
  }
  return [{ ...chosen, players }, change];
}
