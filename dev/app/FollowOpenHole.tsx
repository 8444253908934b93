// Puts the walking golfer on the tee of whichever hole the app opens.
import { planHole } from '@parlark/rules/distance/holePlan';
import { holeOnGround } from '@parlark/rules/distance/whereabouts';
import { rowToShow } from '@parlark/rules/round/progress';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useAccount, useSession } from '../../app/src/contexts/appContexts';
import { useCourse } from '../../app/src/hooks/course/useCourse';
import { useRound } from '../../app/src/hooks/round/useRounds';
import { navigationRef } from '../../app/src/navigation/go';
import type { HoleParams } from '../../app/src/screens/hole/screens';
import { walker } from './location';

/** A green that has no line of play is walked from this far to its south. */
const APPROACH_DEGREES = 0.0015;

function TeeOff({ roundId, hole: asked }: HoleParams['Hole']): null {
  const { userId } = useAccount();
  const record = useRound(roundId).data;
  const holes = useCourse(record?.round.courseId).data?.holes ?? [];
  const hole = record && holeOnGround(holes, record.round, rowToShow(record, userId, Number(asked)));

  useEffect(() => {
    const green = hole?.greenCentre;
    const plan = hole && planHole(hole, green && { ...green, lat: green.lat - APPROACH_DEGREES });
    if (plan) walker.setState(({ isWalking, progress }) => ({ plan, progress: isWalking ? 0 : progress }));
  }, [hole]);
  return null;
}

export function FollowOpenHole(): ReactNode {
  const { account } = useStore(useSession().state);
  const [params, setParams] = useState<HoleParams['Hole']>();

  useEffect(() => {
    function look(): void {
      const open = navigationRef.getRootState()?.routes.find(({ name }) => name === 'Hole');
      setParams(open?.params as HoleParams['Hole'] | undefined);
    }
    if (navigationRef.isReady()) look();
    const stops = [navigationRef.addListener('ready', look), navigationRef.addListener('state', look)];
    return () => stops.forEach((stop) => stop());
    // Each sign-in has a navigator of its own.
  }, [account]);

  if (!account || !params) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queries.client}>
        <TeeOff {...params} />
      </QueryClientProvider>
    </AccountContext>
  );
}
