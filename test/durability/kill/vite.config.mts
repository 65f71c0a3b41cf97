import { join } from 'node:path';
import { defineConfig } from 'vite';

// A bundle starts several times faster than the sources, and a full run starts hundreds.
export default defineConfig({
  logLevel: 'error',
  ssr: { noExternal: true, external: ['better-sqlite3'] },
  build: {
    ssr: join(import.meta.dirname, 'victim.ts'),
    minify: true,
    emptyOutDir: true,
    rolldownOptions: {
      output: { format: 'cjs', entryFileNames: 'victim.cjs', codeSplitting: false },
    },
  },
});
