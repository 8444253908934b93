// Linking and posting through the API.
import { setTimeout as pause } from 'node:timers/promises';

export const FIVES = Array(18).fill(5);

export const post = (golfer, { round }) => golfer.api('POST /rounds/:id/post', { params: { id: round.id } });

export const answer = (golfer, { round }, body) =>
  golfer.api('POST /rounds/:id/post/answers', { params: { id: round.id }, body });

/** The golfer's card once its posting job has come to an end. */
export async function settled(golfer, { round }) {
  for (;;) {
    const { players } = await golfer.api('GET /rounds/:id', { params: { id: round.id } });
    const card = players.find(({ userId }) => userId === golfer.id);
    if (card.official?.state !== 'queued') return { status: card.status, ...card.official };
    await pause(25);
  }
}
