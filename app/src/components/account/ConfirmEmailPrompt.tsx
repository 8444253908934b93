import type { ReactNode } from 'react';

export function ConfirmEmailPrompt(): ReactNode {
  return null;
}
