import type { ReactNode } from 'react';

export function RoundStats(_props: { roundId: string }): ReactNode {
  return null;
}
