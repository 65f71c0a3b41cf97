import { createHash } from 'node:crypto';
import { bundledCatalogue } from './bundled-catalogue';
import { CATALOGUE_VERSION } from './version';

/** One for each version, oldest first. Append to it: installed apps hold the earlier ones. */
const FINGERPRINTS = ['3bea2d4ef2a6'];

test('the version rises whenever the content changes', () => {
  const hash = createHash('sha256').update(JSON.stringify(bundledCatalogue));
  const fingerprint = hash.digest('hex').slice(0, 12);

  if (fingerprint !== FINGERPRINTS.at(-1)) {
    throw new Error(
      'The catalogue has changed, and installed apps take it up only under a new version. ' +
        `Set CATALOGUE_VERSION in version.ts to ${FINGERPRINTS.length + 1} ` +
        `and append '${fingerprint}' to FINGERPRINTS in this test.`,
    );
  }
  expect(CATALOGUE_VERSION).toBe(FINGERPRINTS.length);
});
