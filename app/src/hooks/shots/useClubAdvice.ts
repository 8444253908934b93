import { clubFor } from '@parlark/rules/shots/advice';
import { CLUBS } from '@parlark/rules/shots/clubs';
import { useCallback } from 'react';
import { useIsPro, useMe } from '../useMe';
import { useBag } from './useBag';

/** Names the club for a distance; null without Pro, with advice off, or when no club is known to go that far. */
export function useClubAdvice(): (metres: number, isOnTee: boolean) => string | null {
  const [bag, isPro, { clubAdvice }] = [useBag(), useIsPro(), useMe()];
  return useCallback(
    (metres, isOnTee) => {
      const club = isPro && clubAdvice ? clubFor(bag, metres, isOnTee) : null;
      return club && CLUBS[club].name;
    },
    [bag, isPro, clubAdvice],
  );
}
