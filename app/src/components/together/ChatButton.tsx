import type { ReactNode } from 'react';

export function ChatButton(): ReactNode {
  return null;
}
