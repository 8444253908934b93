import type { TeeFigures } from '../course/types';
import { teeForCard } from './layout';
import type { CardChanges } from './lifecycle';
import type { Player, RoundRecord } from './types';

/**
 * The changes that give an unrated card the rating of `courseTee`. In a round with games the card keeps its holes and
 * its course handicap, so that no bet changes.
 */
export function getRatingChanges(
  { round, games }: RoundRecord,
  card: Player,
  courseTee: TeeFigures,
): CardChanges & { tee: TeeFigures } {
  const tee = teeForCard(courseTee, round.groundHoles);
  if (games.length === 0) return { tee };
  return { tee: { ...tee, holes: card.tee.holes }, courseHandicap: card.courseHandicap };
}
