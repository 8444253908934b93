// What each notification says, and where it leads.
import type { Message } from '@parlark/contract/chat';
import type { RoundDigest } from '@parlark/rules/round/played';
import { standingsOf } from '@parlark/rules/round/standings';
import type { RoundsState } from '../rounds/shownRounds';
import type { News } from './types';

export function previewOf({ text, scorecard }: Pick<Message, 'text' | 'scorecard'>): string {
  return text || `Scorecard from ${scorecard?.courseName}`;
}

export function messageNews(message: Message): News {
  const { threadId, senderName } = message;
  const opens = { screen: 'Chat', params: { threadId } } as const;
  return { id: threadId, kind: 'messages', title: senderName, body: previewOf(message), opens };
}

export function friendRequestNews(name: string): News {
  const body = `${name} wants to be friends.`;
  return { id: 'friends', kind: 'invites', title: 'Friend request', body, opens: { screen: 'Friends' } };
}

function inviteNews({ id, courseName }: RoundDigest): News {
  const body = `A card is waiting for you at ${courseName}.`;
  return { id, kind: 'invites', title: 'You’re invited to a round', body, opens: { screen: 'Home' } };
}

function resultNews({ id, courseName, group, playerId, totals }: RoundDigest): News {
  const winners = standingsOf(group, 'gross').flatMap(({ place, entry }) => (place === 1 ? entry : []));
  const lows = winners.map((winner) => `${winner.id === playerId ? 'you' : winner.name} (${winner.totals.gross})`);
  const sentences = [
    totals.gross === null ? 'The round is finished.' : `You scored ${totals.gross}.`,
    ...(lows.length > 0 ? [`Best gross: ${lows.join(', ')}.`] : []),
  ];
  const opens = { screen: 'RoundSummary', params: { roundId: id } } as const;
  return { id, kind: 'results', title: `Result at ${courseName}`, body: sentences.join(' '), opens };
}

/** Invites that have arrived, and shared rounds that have ended other than by a tap on this device. */
export function roundNews(before: RoundsState, after: RoundsState, isOwnDoing: (roundId: string) => boolean): News[] {
  const wasInPlay = ({ id }: RoundDigest): boolean => before.inPlay.some((round) => round.id === id);
  const isNew = (round: RoundDigest): boolean =>
    !wasInPlay(round) && !before.finished.some(({ id }) => id === round.id);
  const finished = after.finished === before.finished ? [] : after.finished;
  const invites = [...after.inPlay, ...finished].filter((round) => !round.accepted && isNew(round));
  const results = finished.filter((round) => round.group.length > 1 && wasInPlay(round) && !isOwnDoing(round.id));
  return [...invites.map(inviteNews), ...results.map(resultNews)];
}
