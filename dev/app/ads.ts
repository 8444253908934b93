import type { AdService } from '../../app/src/services/ads/types';

export const placeholderAds: AdService = {
  list: () =>
    Promise.resolve([
      { sponsor: 'Placeholder', headline: 'A sponsor’s card goes here', detail: 'Pro golfers never see it.' },
    ]),
};
