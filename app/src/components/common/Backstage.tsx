import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

const LULL_MS = 1000;

/** While its screen is hidden, or a sheet covers it, its content is drawn again only in a lull, not for each tap. */
export function Backstage({ isCovered = false, children }: { isCovered?: boolean; children: ReactNode }): ReactNode {
  const isInFront = useIsFocused() && !isCovered;
  const [drawn, setDrawn] = useState(children);
  if (isInFront && drawn !== children) setDrawn(children);

  useEffect(() => {
    if (drawn === children) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(children)), LULL_MS);
    return () => clearTimeout(timer);
  }, [drawn, children]);

  return drawn;
}
