import type { ReactNode } from 'react';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { SwitchRow } from '../common/SwitchRow';

export function ClubAdviceSwitch(): ReactNode {
  const { mutate: save } = useAction(useAccount().profile.update);
  return (
    <SwitchRow
      icon="lightbulb-outline"
      title="Club advice"
      detail="Suggests a club for the target. Turn it off for competitions."
      value={useMe().clubAdvice}
      onChange={(clubAdvice) => save({ clubAdvice })}
    />
  );
}
