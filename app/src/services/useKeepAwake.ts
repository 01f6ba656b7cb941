import { useEffect } from 'react';
import { useServices } from './Services';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.acquireLock(), [keepAwake]);
}
