import { useEffect, useState } from 'react';

export interface LazyModule<Module> {
  load(): Promise<Module>;
  loaded?: Module;
}

/** Code that loads when it is first needed, or earlier when the app is idle. */
export function lazyModule<Module>(importIt: () => Promise<Module>): LazyModule<Module> {
  const lazy: LazyModule<Module> = { load: async () => (lazy.loaded = await importIt()) };
  return lazy;
}

/** Suspense would hold the first frame back by 300 ms. */
export function useLazyModule<Module>(lazy: LazyModule<Module>) {
  const [state, setState] = useState(() => ({ module: lazy.loaded, failed: false }));
  useEffect(() => {
    if (state.module) return;
    lazy.load().then(
      (module) => setState({ module, failed: false }),
      () => setState({ module: undefined, failed: true }),
    );
  }, [lazy, state.module]);
  return state;
}
