import { PAID_FEATURES, hasPro, proCoversRound, type PaidFeature, type ProStanding } from '@parlark/rules/pro';
import { Refusal } from '@parlark/rules/refusal';

/** The one check behind every paid action. Pass `roundStartedAt` when the action is part of a round. */
export function requirePro(standing: ProStanding, feature: PaidFeature, roundStartedAt?: string): void {
  const now = Date.now();
  if (roundStartedAt === undefined ? hasPro(standing, now) : proCoversRound(standing, roundStartedAt, now)) return;
  throw new Refusal('pro_required', `“${PAID_FEATURES[feature].title}” is part of Parlark Pro.`);
}
