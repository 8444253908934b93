import type { Range } from '../limits';

/** Bounds on friends and chat that forms and the server both hold input to. */
export const SOCIAL_LIMITS = {
  friends: { min: 0, max: 500 },
  searchLength: { min: 2, max: 60 },
  chatMembers: { min: 2, max: 50 },
  chatNameLength: { min: 1, max: 60 },
  messageLength: { min: 0, max: 2000 },
  reportLength: { min: 0, max: 500 },
} as const satisfies Record<string, Range>;

export const CHAT_IS_FULL = `A chat holds at most ${SOCIAL_LIMITS.chatMembers.max} members.`;
