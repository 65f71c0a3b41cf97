import { existsSync, readdirSync } from 'node:fs';
import { project } from 'xcode';

const TARGET = 'Rung';
const OBJECT_ID = /\b[\dA-F]{24}\b/g;
/** Build settings name these, and no build phase may copy them. */
const SETTINGS_FILES = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];
const BUILT_FILE = /\.(swift|storyboard|xcassets|xcprivacy|wav)$/;

interface XcodeObject {
  isa?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: { value: string }[];
  buildSettings?: Record<string, string>;
}

const unquote = (text: string) => text.replaceAll('"', '');

function pathsNamedBy({ isa, path = '', sourceTree, buildSettings }: XcodeObject): string[] {
  if (buildSettings) return SETTINGS_FILES.flatMap((setting) => buildSettings[setting] ?? []);
  // The build writes its products, and `pod install` the support files.
  const comesLater = sourceTree === 'BUILT_PRODUCTS_DIR' || path.includes('Target Support Files');
  return isa === 'PBXFileReference' && !comesLater ? [path] : [];
}

export function checkXcodeProject(folder: string): string[] {
  const { hash } = project(`${folder}/${TARGET}.xcodeproj/project.pbxproj`).parseSync();
  const entries = Object.values(hash.project.objects).flatMap((section) => Object.entries(section));
  const byId = new Map(entries as [string, XcodeObject][]);
  const objects = [...byId.values()];

  const referredTo = new Set(JSON.stringify(objects).match(OBJECT_ID));
  const named = new Set(objects.flatMap(pathsNamedBy).map(unquote));
  const built = objects
    .flatMap(({ files = [] }) => files)
    .map(({ value }) => unquote(byId.get(byId.get(value)?.fileRef ?? '')?.path ?? ''));
  const toBuild = readdirSync(`${folder}/${TARGET}`, { recursive: true, encoding: 'utf8' })
    .filter((file) => BUILT_FILE.test(file))
    .map((file) => `${TARGET}/${file}`);

  return [
    ...[...referredTo].filter((id) => !byId.has(id)).map((id) => `No object has the id ${id}.`),
    ...[...named]
      .filter((path) => !existsSync(`${folder}/${path}`))
      .map((path) => `${path} does not exist.`),
    ...toBuild.filter((path) => !built.includes(path)).map((path) => `${path} is not built.`),
  ];
}
