import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function TeeLine(_props: { record: RoundRecord; hole: number }): ReactNode {
  return null;
}
