import { lazy } from 'react';

/** A component whose code the browser fetches when it is first shown. */
export const lazyPart = (load, name) => lazy(async () => ({ default: (await load())[name] }));
