import type { AdService } from '../../app/src/services/ads/types';

export const placeholderAds: AdService = {};
