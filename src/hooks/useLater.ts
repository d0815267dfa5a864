import { useEffect, useState } from 'react';

/** Makes a hook for code that loads when first needed. Suspense would hold its first frame back by 300 ms. */
export function loadedLater<Module>(load: () => Promise<Module>) {
  let loaded: Module | undefined;
  return function useLater() {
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
