import type { PlayedRound } from '@parlark/rules/round/played';
import type { ReactNode } from 'react';
import { useCareer } from '../../hooks/stats/useCareer';
import { go } from '../../navigation/go';
import { Loaded } from '../common/Loaded';
import { StateMessage } from '../common/StateMessage';

/** The loading, offline, error and empty states of a page that is made of the golfer's rounds. */
export function WithCareer({ children }: { children: (career: PlayedRound[]) => ReactNode }): ReactNode {
  return (
    <Loaded from={useCareer()}>
      {(career) =>
        career.length > 0 ? (
          children(career)
        ) : (
          <StateMessage
            icon="chart-line"
            title="Your stats need 1 more round"
            detail="Play one, or post an old card. Add putts and fairways as you score, and Parlark will tell you what to practise."
            action={{ label: 'Post a score', onPress: () => go.to('PostScore') }}
          />
        )
      }
    </Loaded>
  );
}
