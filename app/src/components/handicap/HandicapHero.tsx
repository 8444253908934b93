import type { ReactNode } from 'react';

export function HandicapHero(): ReactNode {
  return null;
}
