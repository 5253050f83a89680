import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts and updates `children` after the rest of the screen has been drawn. */
export function BelowFold({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}
