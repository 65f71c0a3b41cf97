import { servePreview } from '../../../scripts/preview/serve-preview';

/** Builds once for the whole run, unless PREVIEW_URL names a preview that is already served. */
export default async function serve() {
  if (process.env.PREVIEW_URL) return;
  // Vite would compress the whole app anew for each flow.
  const { url, close } = await servePreview({ compressed: false });
  process.env.PREVIEW_URL = url;
  return close;
}
