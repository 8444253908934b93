import type { Tier } from '@parlark/rules/trophies/catalogue';

/** A badge's metal, from its highlight to its shade. The same by day and by night. */
export const MEDALS: Record<Tier, { light: string; dark: string }> = {
  bronze: { light: '#f0b987', dark: '#a35c25' },
  silver: { light: '#eef2f4', dark: '#8795a0' },
  gold: { light: '#ffe766', dark: '#d19a00' },
};
