import type { RoundRecord } from '@parlark/rules/round/types';
import type { ReactNode } from 'react';

export function PostingPanel(_props: { record: RoundRecord }): ReactNode {
  return null;
}
