import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { preview } from 'vite';

interface ServedPreview {
  url: string;
  close: () => Promise<void>;
}

interface Serving {
  /** For `vite build`. */
  buildOptions?: string[];
  headers?: Record<string, string>;
}

const HOST = '127.0.0.1';

/** Builds the production preview into a folder of its own and serves it on a free loopback port. */
export async function servePreview({
  buildOptions = [],
  headers,
}: Serving = {}): Promise<ServedPreview> {
  const outDir = await mkdtemp(join(tmpdir(), 'rung-preview-'));
  const removeBuild = (): Promise<void> => rm(outDir, { recursive: true, force: true });

  try {
    // Not in this process: Vite copies its own functions into the build, and tsx rewrites them.
    await promisify(execFile)('npm', [
      'run',
      'build:web',
      '--',
      '--outDir',
      outDir,
      ...buildOptions,
    ]);
    const server = await preview({
      configFile: false,
      appType: 'mpa',
      build: { outDir },
      preview: { host: HOST, port: 0, headers },
    });
    const { port } = server.httpServer.address() as AddressInfo;
    return { url: `http://${HOST}:${port}/`, close: () => server.close().finally(removeBuild) };
  } catch (error) {
    await removeBuild();
    throw error;
  }
}
