import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

/** Draws its children only inside a path. */
export function Clipped({ to, children }: { to: string; children: ReactNode }): ReactNode {
  const id = useId();
  if (!to) return null;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={to} clipRule="nonzero" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`} clipRule="nonzero">
        {children}
      </G>
    </>
  );
}
