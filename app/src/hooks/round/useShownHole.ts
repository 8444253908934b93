import { holeInPlay, rowToShow } from '@parlark/rules/round/progress';
import type { RoundRecord } from '@parlark/rules/round/types';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { HoleParams } from '../../screens/hole/screens';

type Routes = Pick<HoleParams, 'Hole'>;

interface ShownHole {
  shownRow: number;
  inPlay: number | null;
  open: (row: number) => void;
}

/** The hole in the Hole screen's link, until play reaches or passes it. Otherwise the hole in play. */
export function useShownHole(record: RoundRecord, userId: string): ShownHole {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const requestedRow = Number(useRoute<RouteProp<Routes>>().params.hole);
  const inPlay = holeInPlay(record, userId);
  const rows = record.round.holes;
  const requestedIndex = rows.indexOf(requestedRow);
  const inPlayIndex = inPlay === null ? rows.length : rows.indexOf(inPlay);

  const previousInPlayIndex = useRef(inPlayIndex);
  useEffect(() => {
    const wasPassed = previousInPlayIndex.current < requestedIndex && requestedIndex < inPlayIndex;
    previousInPlayIndex.current = inPlayIndex;
    if (requestedIndex === inPlayIndex || wasPassed) navigation.setParams({ hole: undefined });
  }, [requestedIndex, inPlayIndex, navigation]);

  return {
    shownRow: rowToShow(record, userId, requestedRow),
    inPlay,
    open: (row) => navigation.setParams({ hole: String(row) }),
  };
}
