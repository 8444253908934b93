import { sponsorCard, type SponsorCard } from '@parlark/contract/ads';
import { isoDate } from '@parlark/contract/common';
import { z } from 'zod';
import { parseSettings, type Environment } from '../settings';
import { jsonFile } from '../settingFiles';

export interface Sponsors {
  cardsOn(date: string): SponsorCard[];
}

const booking = sponsorCard.extend({ from: isoDate.optional(), until: isoDate.optional() }).strict();

const sponsorSettings = z.object({ SPONSORS_FILE: jsonFile(z.array(booking).max(50)).optional() });

export function createSponsors(environment: Environment): Sponsors {
  const bookings = parseSettings(sponsorSettings, environment).SPONSORS_FILE ?? [];
  return {
    cardsOn: (date) =>
      bookings.flatMap(({ from = date, until = date, ...card }) => (from <= date && date <= until ? card : [])),
  };
}
