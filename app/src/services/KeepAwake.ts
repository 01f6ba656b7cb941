export interface KeepAwake {
  /** Returns the function that releases the lock. The screen stays on while any lock is held. */
  acquireLock(): () => void;
}
