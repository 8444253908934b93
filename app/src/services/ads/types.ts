import type { SponsorCard } from '@parlark/contract/ads';
import type { Api } from '../api/client';

/** With no address, an ad leads to Parlark Pro. */
export type Ad = Omit<SponsorCard, 'url'> & { url?: string };

export interface AdService {
  list(api: Api): Promise<Ad[]>;
}
