import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../services/KeepAwake';

/** The library sets one native flag, so the locks are counted here. */
export function createNativeKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount++;
      activateKeepAwake();
      return () => {
        lockCount--;
        if (lockCount === 0) deactivateKeepAwake();
      };
    },
  };
}
