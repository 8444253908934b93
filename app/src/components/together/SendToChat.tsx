import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function SendToChat(_props: { record: RoundRecord }): ReactNode {
  return null;
}
