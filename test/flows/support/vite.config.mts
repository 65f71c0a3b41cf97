import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig, mergeConfig, normalizePath } from 'vite';
import previewConfig from '../../../dev/vite.config.mts';

const [INDEX, REINSTALL] = ['index', 'reinstall'].map((page) =>
  normalizePath(resolve(`dev/${page}.html`)),
);

/** The preview's page again, with the flows' entry point. */
const reinstallPage = {
  name: 'reinstall-page',
  resolveId: { filter: { id: /reinstall\.html$/ }, handler: () => REINSTALL },
  load: {
    filter: { id: /reinstall\.html$/ },
    handler: () => readFileSync(INDEX, 'utf8').replace('./boot.ts', './reinstall.tsx'),
  },
};

export default defineConfig((env) =>
  mergeConfig(previewConfig(env), {
    plugins: [reinstallPage],
    build: { reportCompressedSize: false, rolldownOptions: { input: [INDEX, REINSTALL] } },
  }),
);
