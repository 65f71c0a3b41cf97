// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidResources } from './android-resources';
import { checkReleaseBundle, compileToBytecode } from './bundles';
import { checkAutolinking, checkCodegen, findNativeLibraries, readAutolinking } from './libraries';
import { checkPermissions, readManifests } from './permissions';
import { OUTPUT, PLATFORMS } from './tools';
import { checkXcodeProject } from './xcode-project';

/** A check fails by returning problems or by throwing. */
function report(title: string, check: () => string[]): void {
  let problems: string[];
  try {
    problems = check();
  } catch (error) {
    problems = [String(error)];
  }
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'}  ${title}`);
  for (const problem of problems) console.log(`        ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const libraries = findNativeLibraries();
const linked = readAutolinking();

report(`Autolinking of ${libraries.length} libraries`, () => checkAutolinking(libraries, linked));
report('Android permissions', () => checkPermissions(readManifests(linked)));
report('Android resources', () => checkAndroidResources('android'));
report('Xcode project', () => checkXcodeProject('ios'));
report('Codegen', () => checkCodegen(libraries));
for (const platform of PLATFORMS) {
  report(`Release bundle for ${platform}`, () => checkReleaseBundle(platform));
  report(`Hermes bytecode for ${platform}`, () => {
    compileToBytecode(platform);
    return [];
  });
}
console.log(`\nNo native code was compiled or run. The output is in ${OUTPUT}.`);
