import type { ReactNode } from 'react';

export function PendingInvites(): ReactNode {
  return null;
}
