import type { KeepAwake } from '../src/services/KeepAwake';

export function createFakeKeepAwake(): KeepAwake & { isLocked(): boolean } {
  let lockCount = 0;
  return {
    isLocked: () => lockCount > 0,
    acquireLock() {
      lockCount++;
      return () => {
        lockCount--;
      };
    },
  };
}
