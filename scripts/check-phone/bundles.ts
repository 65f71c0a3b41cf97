import { relative } from 'node:path';
import { OUTPUT, reactNative, readText, run, type PhonePlatform } from './tools';

const NEVER_SHIPPED = [
  /^(dev|test|bench|scripts)\//,
  /^src\/.*\.test\.tsx?$/,
  /node_modules\/(react-native-web|react-dom)\//,
  // Besides its size, this plugin loads a tracker wherever it finds a browser.
  /node_modules\/rxdb\/.*\/dev-mode\//,
];

interface IndexedSourceMap {
  sections: { map: { sources: string[] } }[];
}

const bundlePath = (platform: PhonePlatform) => `${OUTPUT}/${platform}.bundle`;

export function checkSources(sources: string[]): string[] {
  // Paths in another form would match none of the patterns, and so pass unseen.
  if (!sources.includes('index.js')) return ['The source map does not name index.js.'];
  return sources
    .filter((source) => NEVER_SHIPPED.some((pattern) => pattern.test(source)))
    .map((source) => `${source} must not be in a release.`);
}

export function checkReleaseBundle(platform: PhonePlatform): string[] {
  const sourceMap = `${bundlePath(platform)}.map`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave this to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath(platform)}`,
    `--sourcemap-output=${sourceMap}`,
  );
  const { sections } = JSON.parse(readText(sourceMap)) as IndexedSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  return checkSources(sources.map((source) => relative('.', source)));
}

export function compileToBytecode(platform: PhonePlatform): void {
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const bundle = bundlePath(platform);
  const options = ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`];
  run(`node_modules/hermes-compiler/hermesc/${host}/hermesc`, [...options, bundle]);
}
