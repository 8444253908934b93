import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function Settlement(_props: { record: RoundRecord }): ReactNode {
  return null;
}
