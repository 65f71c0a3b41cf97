import type { ComponentType } from 'react';

/** A screen gets its route's parameters as props, and its code is loaded when first needed. */
export type ScreenLoaders<Routes> = {
  [Name in keyof Routes]: () => Promise<
    ComponentType<[Routes[Name]] extends [undefined] ? object : NonNullable<Routes[Name]>>
  >;
};
