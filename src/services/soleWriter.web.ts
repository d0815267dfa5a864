const LOCK = 'planner:writer';
// After a reload, the page before this one can hold the lock a moment longer.
const PATIENCE_MS = 400;

let held: Promise<void> | undefined;

/** Resolves once no other tab has the app open. This tab then keeps the lock until it closes. */
export async function becomeSoleWriter(onBlocked: (why: 'elsewhere' | 'insecure') => void): Promise<void> {
  // Browsers give locks to secure pages alone, and without one it is never safe to write.
  if (!window.isSecureContext) return new Promise(() => onBlocked('insecure'));
  held ??= new Promise((resolve, reject) => {
    navigator.locks.request(LOCK, () => new Promise(() => resolve())).catch(reject);
  });
  const timer = setTimeout(onBlocked, PATIENCE_MS, 'elsewhere');
  await held.finally(() => clearTimeout(timer));
}
