import type { HandicapSystem } from './types';

interface PlatformFacts {
  name: string;
  serves: string;
  memberId: { label: string; pattern: RegExp; example: string };
  needsMarker: boolean;
  takesTotals: boolean;
}

export const PLATFORMS: Record<HandicapSystem, PlatformFacts> = {
  national: {
    name: 'GHIN',
    serves: 'United States, run by the USGA',
    memberId: { label: 'GHIN number', pattern: /^\d{1,10}$/, example: '1234567' },
    needsMarker: false,
    takesTotals: true,
  },
  international: {
    name: 'GolfBox',
    serves: 'Members of the Danish Golf Union',
    memberId: { label: 'DGU number', pattern: /^\d{1,4}-\d{1,7}$/, example: '12-3456' },
    needsMarker: true,
    takesTotals: false,
  },
};

export function memberIdProblem(system: HandicapSystem, memberId: string): string | null {
  const { label, pattern, example } = PLATFORMS[system].memberId;
  return pattern.test(memberId.trim()) ? null : `A ${label} looks like ${example}.`;
}

/** Cards print leading zeros that the platforms leave out. */
export function plainMemberId(memberId: string): string {
  return memberId.trim().replace(/\b0+(?=\d)/g, '');
}
