import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Mounts `children` in an interruptible render after the first frame, so that the tap that opened a screen is answered first. */
export function Deferred({ placeholder, children }: Props): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : placeholder;
}
