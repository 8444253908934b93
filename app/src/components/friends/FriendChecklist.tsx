import type { ReactNode } from 'react';
import { Icon } from '../common/Icon';
import { Tap } from '../common/Tap';
import { FriendList } from './FriendList';
import { PersonRow } from './PersonRow';

interface Props {
  leaveOut?: readonly string[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

export function FriendChecklist({ leaveOut, chosenIds, onChange }: Props): ReactNode {
  return (
    <FriendList
      leaveOut={leaveOut}
      renderFriend={({ id, name, homeCourse }) => {
        const isChosen = chosenIds.includes(id);
        const toggle = (): void => onChange(isChosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]);
        return (
          <Tap key={id} role="checkbox" aria-checked={isChosen} onPress={toggle}>
            <PersonRow
              name={name}
              detail={homeCourse}
              end={<Icon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
            />
          </Tap>
        );
      }}
    />
  );
}
