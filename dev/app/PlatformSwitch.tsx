import type { ReactNode } from 'react';

export function PlatformSwitch(): ReactNode {
  return null;
}
