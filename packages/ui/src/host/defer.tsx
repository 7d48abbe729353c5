import { type ComponentType, lazy, Suspense, useState } from 'react';

/** Fetches a chunk right behind the start and not on first use, since an update of the server takes old chunks away. */
export function fetchEarly<Module>(load: () => Promise<Module>): () => Promise<Module> {
  // After a failure, the first use tries again.
  load().catch(() => {});
  return load;
}

/** Keeps a module out of a browser's first download, and hands out its components by name. */
export function defer<Module>(importModule: () => Promise<Module>) {
  let loaded: Module | undefined;
  const load = fetchEarly(async () => {
    loaded = await importModule();
    return loaded;
  });

  return (name: keyof Module) => {
    const Awaited = lazy(async () => ({ default: (await load())[name] as ComponentType }));
    return function Deferred(props: object) {
      // `lazy` would leave a blank for a moment even if the module is there.
      const [Part] = useState(() => (loaded ? (loaded[name] as ComponentType) : Awaited));
      return (
        <Suspense>
          <Part {...props} />
        </Suspense>
      );
    };
  };
}
