import type { ReadRow, Spot } from '@parlark/rules/scorecard/types';
import type { UseMutationResult } from '@tanstack/react-query';
import { reportFailure } from '../../components/common/feedback';
import { useAccount } from '../../contexts/appContexts';
import { ApiError } from '../../services/api/errors';
import { blobOf, type CardPhoto } from '../../services/photo/cardPhoto';
import { useAction } from '../useAction';
import type { PastOuting } from './useSavePastRound';

/** Round the front and back nines' scores, in shares of the photo's sides. */
export type MarkedCorners = (Spot[] | undefined)[];

interface ReadRequest {
  photo: CardPhoto;
  outing: PastOuting;
  corners?: MarkedCorners;
}

export interface CardReading {
  rows: ReadRow[];
  pars: (number | null)[];
}

/** A slow upload, and then a few cards ahead in the queue. */
const PATIENCE_MS = 90_000;

/** Has the server read a photo. The screen shows a failure beside the photo, so only a lapsed Pro is reported here. */
export function useCardReading(): UseMutationResult<CardReading, Error, ReadRequest> {
  const { api } = useAccount();
  return useAction(
    async ({ photo, outing, corners = [] }: ReadRequest) => {
      const pars = outing.tee.holes.map(({ par }) => par);
      const [front, back] = corners.map((spots) => spots?.flatMap(({ x, y }) => [x.toFixed(4), y.toFixed(4)]).join());
      const query = { courseId: outing.course.id, pars: pars.join(), front, back };
      const input = { query, body: await blobOf(photo) };
      return { ...(await api('POST /scorecards/read', input, { timeoutMs: PATIENCE_MS })), pars };
    },
    { onError: (error) => error instanceof ApiError && error.code === 'pro_required' && reportFailure(error) },
  );
}
