import type { Plugin } from 'vite';

/** Has the page ask for the app's scripts at once. It would otherwise wait until `boot.ts` has run. */
export function preloadApp(): Plugin {
  return {
    name: 'preload-app',
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.values(bundle)
        .flatMap((file) =>
          file.type === 'chunk' && file.name === 'main' ? [file.fileName, ...file.imports] : [],
        )
        .filter((fileName) => fileName in bundle)
        .map((fileName) => ({
          tag: 'link',
          injectTo: 'head',
          attrs: { rel: 'modulepreload', crossorigin: true, href: `./${fileName}` },
        })),
  };
}
