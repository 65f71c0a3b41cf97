import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { OUTPUT, PLATFORMS, reactNative, readText } from './tools';

interface PackageJson {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface NativeLibrary {
  name: string;
  /** What Codegen calls the library's specs. */
  specName?: string;
}

/** The part of `react-native config` that the checks read. */
export interface Autolinking {
  project: { android?: object | null; ios?: object | null };
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } | null; ios?: object | null } }
  >;
}

const readPackage = (folder: string) =>
  JSON.parse(readText(`${folder}/package.json`)) as PackageJson;

/** The app's dependencies that hold native code, found without autolinking's help. */
export function findNativeLibraries(): NativeLibrary[] {
  return Object.keys(readPackage('.').dependencies)
    .filter((name) => PLATFORMS.some((os) => readdirSync(`node_modules/${name}`).includes(os)))
    .map((name) => ({ name, specName: readPackage(`node_modules/${name}`).codegenConfig?.name }));
}

export function readAutolinking(): Autolinking {
  return JSON.parse(reactNative('config')) as Autolinking;
}

export function checkAutolinking(libraries: NativeLibrary[], linked: Autolinking): string[] {
  return PLATFORMS.flatMap((platform) =>
    linked.project[platform]
      ? libraries
          .filter(({ name }) => !linked.dependencies[name]?.platforms[platform])
          .map(({ name }) => `${name} is not linked for ${platform}.`)
      : `The ${platform} project was not found.`,
  );
}

export function checkCodegen(libraries: NativeLibrary[]): string[] {
  return PLATFORMS.flatMap((platform) => {
    const folder = `${OUTPUT}/codegen-${platform}`;
    reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
    const generated = new Set(files.map((file) => basename(file, '.h')));
    return libraries
      .filter(({ specName }) => !specName || !generated.has(specName))
      .map(({ name }) => `Codegen wrote nothing for ${name} on ${platform}.`);
  });
}
