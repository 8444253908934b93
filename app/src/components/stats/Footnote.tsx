import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';

export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText type="caption" tone="onSurfaceVariant">
      {children}
    </AppText>
  );
}
