import { useEffect, useState } from 'react';

export interface LazyCode<Module> {
  load(): Promise<Module>;
  loaded(): Module | undefined;
}

/**
 * Code kept off the start-up path. Unlike `React.lazy` it renders at once when preloaded, is not
 * held back by Suspense's 300 ms throttle, and can be tried again after a failure.
 */
export function lazyCode<Module>(importModule: () => Promise<Module>): LazyCode<Module> {
  let module: Module | undefined;
  return { load: async () => (module ??= await importModule()), loaded: () => module };
}

export function useLazyCode<Module>(code: LazyCode<Module>): {
  module?: Module;
  retry?: () => void;
} {
  const [module, setModule] = useState(code.loaded);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!module && !hasFailed) code.load().then(setModule, () => setHasFailed(true));
  }, [code, module, hasFailed]);
  return { module, retry: hasFailed ? () => setHasFailed(false) : undefined };
}
