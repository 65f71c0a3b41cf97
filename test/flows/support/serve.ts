import { servePreview } from '../../../scripts/preview/serve-preview';

/** Builds once for the whole run, unless PREVIEW_URL names this build, already served. */
export default async function serve() {
  if (process.env.PREVIEW_URL) return;
  const { url, close } = await servePreview({
    buildOptions: ['--config', 'test/flows/support/vite.config.mts'],
    // Vite would compress and send the whole app anew for each load.
    headers: { 'Content-Encoding': 'identity', 'Cache-Control': 'max-age=3600' },
  });
  process.env.PREVIEW_URL = url;
  return close;
}
