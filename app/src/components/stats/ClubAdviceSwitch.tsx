import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { MenuRow } from '../common/MenuRow';

export function ClubAdviceSwitch(): ReactNode {
  const { mutate: save } = useAction(useAccount().profile.update);
  return (
    <MenuRow
      icon="target"
      title="Club advice"
      detail="Suggests a club for the target. Turn it off for competitions."
      end={
        <Switch
          aria-label="Club advice"
          value={useMe().clubAdvice}
          onValueChange={(clubAdvice) => save({ clubAdvice })}
        />
      }
    />
  );
}
