import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** Says what is wrong, and has a screen reader announce it. Nothing while there is no message. */
export function ErrorText({ message, align }: { message: string | null | undefined; align?: 'right' }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" type="detail" tone="error" align={align}>
      {message}
    </AppText>
  );
}
