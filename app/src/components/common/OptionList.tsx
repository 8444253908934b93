import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuRow } from './MenuRow';
import { Tap } from './Tap';

export interface ListOption {
  id: string;
  title: string;
  detail?: string;
}

interface Props {
  label: string;
  options: readonly ListOption[];
  chosenId: string | null | undefined;
  onChoose: (id: string) => void;
}

/** One of several, a row each. */
export function OptionList({ label, options, chosenId, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ id, ...words }) => (
        <Tap key={id} role="radio" aria-checked={id === chosenId} onPress={() => onChoose(id)}>
          <MenuRow icon={id === chosenId ? 'radiobox-marked' : 'radiobox-blank'} {...words} />
        </Tap>
      ))}
    </View>
  );
}
