import {useEffect, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {ignore} from '@/shared/lib/ignore';

/** Opens something for as long as the caller is mounted. Null until it is open. `open` must be stable. */
export function useOpened<Opened extends {close(): void}>(
  open: () => Promise<Opened>,
): Opened | null {
  const {showBoundary} = useErrorBoundary();
  const [opened, setOpened] = useState<Opened | null>(null);

  useEffect(() => {
    const opening = open();
    opening.then(setOpened, showBoundary);
    return () => {
      opening.then(value => value.close(), ignore);
    };
  }, [open, showBoundary]);

  return opened;
}
