import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/** Holds a screen open while it has typed text that leaving would lose. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const [released, setReleased] = useState(false);
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null);
  const disable = usePreventRemove(hasUnsavedText && !released, setBlocked);
  return {
    asking: blocked !== null,
    stay: () => setBlocked(null),
    discard() {
      setReleased(true);
      setBlocked(null);
      blocked?.repeat();
    },
    /** Call once the text is saved, before moving on. */
    release() {
      setReleased(true);
      disable();
    },
  };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
