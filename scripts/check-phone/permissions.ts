import { readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import type { Autolinking } from './libraries';
import { readText } from './tools';

/** docs/phone.md says what each is for. */
const KEPT = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
/** A manifest may ask for these, as long as the release manifest takes them out again. */
const REMOVED = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

interface Manifests {
  /** The app's main manifest and each library's, by path. */
  merged: Record<string, string>;
  release: string;
}

interface Permission {
  'android:name': string;
  'tools:node'?: string;
}

function permissionsIn(xml: string): Permission[] {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const { manifest } = parser.parse(xml, true) as {
    manifest: Record<string, Permission | Permission[]>;
  };
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []);
}

export function readManifests({ dependencies }: Autolinking): Manifests {
  const libraries = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android?.sourceDir ?? [],
  );
  const paths = ['android/app', ...libraries].flatMap((folder) =>
    readdirSync(`${folder}/src/main`)
      // Some libraries keep a second one, such as AndroidManifestNew.xml.
      .filter((file) => file.startsWith('AndroidManifest'))
      .map((file) => `${folder}/src/main/${file}`),
  );
  return {
    merged: Object.fromEntries(paths.map((path) => [path, readText(path)])),
    release: readText('android/app/src/release/AndroidManifest.xml'),
  };
}

export function checkPermissions({ merged, release }: Manifests): string[] {
  const unknown = Object.entries({ ...merged, 'The release manifest': release }).flatMap(
    ([path, xml]) =>
      permissionsIn(xml)
        .map((permission) => permission['android:name'])
        .filter((name) => !KEPT.includes(name) && !REMOVED.includes(name))
        .map((name) => `${path} names ${name}, which is not on the allow-list.`),
  );
  const removed = permissionsIn(release)
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const surviving = REMOVED.filter((name) => !removed.includes(name));
  return [...unknown, ...surviving.map((name) => `The release manifest does not remove ${name}.`)];
}
