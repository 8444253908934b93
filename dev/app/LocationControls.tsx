import type { ReactNode } from 'react';

export function LocationControls(): ReactNode {
  return null;
}
