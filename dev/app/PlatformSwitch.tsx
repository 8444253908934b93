import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '../../app/src/components/common/AppText';
import { Choice } from '../../app/src/components/common/Choice';
import { reportFailure } from '../../app/src/components/common/feedback';
import { useServices } from '../../app/src/contexts/appContexts';
import type { PlatformSwitchState } from '../common/platformSwitch';

const MODES = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'fail', label: 'Fails' },
  { value: 'refuse', label: 'Refuses' },
] as const;

export function PlatformSwitch(): ReactNode {
  const url = `${useServices().serverUrl}/dev/platforms`;
  const { data: state, refetch } = useQuery({
    queryKey: ['platforms'],
    queryFn: async () => (await (await fetch(url)).json()) as PlatformSwitchState,
    refetchInterval: 2000,
  });
  const { mutate: switchTo } = useMutation({
    mutationFn: (mode: PlatformSwitchState['mode']) =>
      fetch(url, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify({ mode }) }),
    onSuccess: () => refetch(),
    onError: reportFailure,
  });
  return (
    <>
      <AppText type="label">Official posting</AppText>
      <Choice
        label="Official posting"
        options={MODES}
        value={state?.mode ?? null}
        onChange={(mode) => switchTo(mode)}
      />
      <AppText type="detail" tone="onSurfaceVariant">
        First link any number under Me, Official handicap.
        {state && ` Accepted: ${state.accepted}. Failed tries: ${state.failedTries}.`}
      </AppText>
    </>
  );
}
