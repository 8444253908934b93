import type { PostingAnswers } from '@parlark/contract/official';
import { useAccount } from '../../contexts/appContexts';

/** Answers what a post is waiting for. The question came from the server, so the answer goes straight back. */
export function usePostingAnswer(roundId: string): (answers: PostingAnswers) => Promise<void> {
  const { api, rounds } = useAccount();
  return async (body) => rounds.adopt(await api('POST /rounds/:id/post/answers', { params: { id: roundId }, body }));
}
