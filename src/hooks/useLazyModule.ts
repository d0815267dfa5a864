import { useDeferredValue, useEffect, useState } from 'react';

/** False for a screen's first frame and true from then on, so that what is not needed yet does not hold that frame up. */
export const useAfterFirstFrame = () => useDeferredValue(true, false);

/** Makes a hook for code that loads when first needed. Suspense would hold its first frame back by 300 ms. */
export function createLazyModuleHook<Module>(load: () => Promise<Module>) {
  let loaded: Module | undefined;
  return function useLazyModule() {
    const [state, setState] = useState({ module: loaded, failed: false });
    useEffect(() => {
      if (state.module) return;
      load().then(
        (module) => setState({ module: (loaded = module), failed: false }),
        () => setState({ module: undefined, failed: true }),
      );
    }, [state.module]);
    return state;
  };
}
