import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../app/src/components/common/AppText';
import { Choice, type Option } from '../../app/src/components/common/Choice';
import { ON_THE_GREEN, walker, type Signal } from './location';

const SIGNALS: Option<Signal>[] = [
  { value: 'good', label: 'Good' },
  { value: 'weak', label: 'Weak' },
  { value: 'offCourse', label: 'Away' },
  { value: 'denied', label: 'Denied' },
  { value: 'device', label: 'Real' },
];

const PLACES: Option<number | 'walking'>[] = [
  { value: 'walking', label: 'Walking' },
  { value: 0, label: 'Tee' },
  { value: 0.6, label: 'Fairway' },
  { value: ON_THE_GREEN, label: 'Green' },
];

export function LocationControls(): ReactNode {
  const { signal, progress, isWalking } = useStore(walker);
  return (
    <>
      <AppText type="label">Location</AppText>
      <Choice
        label="GPS signal"
        options={SIGNALS}
        value={signal}
        onChange={(next) => walker.setState({ signal: next })}
      />
      <Choice<number | 'walking'>
        label="Place on the open hole"
        options={PLACES}
        value={isWalking ? 'walking' : progress}
        disabled={signal === 'device'}
        onChange={(place) =>
          walker.setState(
            place === 'walking' ? { isWalking: true, progress: 0 } : { isWalking: false, progress: place },
          )
        }
      />
    </>
  );
}
