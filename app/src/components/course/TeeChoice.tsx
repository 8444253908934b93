import { describeTee } from '@parlark/rules/course/labels';
import type { Tee } from '@parlark/rules/course/types';
import type { ReactNode } from 'react';
import { useMe } from '../../hooks/useMe';
import { OptionList } from '../common/OptionList';

interface Props {
  tees: readonly Tee[];
  teeId: string | null | undefined;
  onChoose: (teeId: string) => void;
}

export function TeeChoice({ tees, teeId, onChoose }: Props): ReactNode {
  const { units } = useMe();
  const options = tees.map((tee) => ({ id: tee.id, title: tee.name, detail: describeTee(tee, units) }));
  return <OptionList label="Tee" options={options} chosenId={teeId} onChoose={onChoose} />;
}
