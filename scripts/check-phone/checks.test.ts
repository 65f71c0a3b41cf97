import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidResources } from './android-resources';
import { checkSources } from './bundles';
import { checkAutolinking, findNativeLibraries } from './libraries';
import { checkPermissions } from './permissions';
import { readText } from './tools';
import { checkXcodeProject } from './xcode-project';

describe('bundle contents', () => {
  test.each([
    'dev/main.tsx',
    'test/phone/phone.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/rxdb/dist/esm/plugins/dev-mode/index.js',
  ])('%s is refused', (source) => {
    expect(checkSources(['index.js', 'src/device/sql.ts', source])).toEqual([
      `${source} must not be in a release.`,
    ]);
  });

  test('a source map in an unknown form is refused', () => {
    expect(checkSources(['/app/index.js', '/app/dev/main.tsx'])).toHaveLength(1);
  });
});

describe('autolinking', () => {
  test('only libraries with native code are expected', () => {
    const names = findNativeLibraries().map(({ name }) => name);
    expect(names).toContain('react-native-sound');
    expect(names).not.toContain('rxdb');
  });

  test('a missing project and an unlinked library are named', () => {
    const linked = { project: { ios: {} }, dependencies: { sound: { platforms: { ios: null } } } };
    expect(checkAutolinking([{ name: 'sound' }], linked)).toEqual([
      'The android project was not found.',
      'sound is not linked for ios.',
    ]);
  });
});

describe('permissions', () => {
  const release = readText('android/app/src/release/AndroidManifest.xml');

  test.each(['uses-permission', 'uses-permission-sdk-23'])("a library's new %s is named", (tag) => {
    const library = `<manifest><${tag} android:name="android.permission.CAMERA" /></manifest>`;
    expect(checkPermissions({ merged: { library }, release })).toEqual([
      'library names android.permission.CAMERA, which is not on the allow-list.',
    ]);
  });

  test.each([
    ['dropped', '$1 />'],
    ['commented out', '<!-- $& -->'],
  ])('the removal of INTERNET cannot be %s', (_, replacement) => {
    const edited = release.replace(/(<[^<]*INTERNET").*/, replacement);
    expect(checkPermissions({ merged: {}, release: edited })).toEqual([
      'The release manifest does not remove android.permission.INTERNET.',
    ]);
  });
});

describe('a damaged copy of the native projects', () => {
  const pbxproj = 'ios/Rung.xcodeproj/project.pbxproj';
  let root;
  const edit = (path, from, to) =>
    writeFileSync(join(root, path), readText(path).replace(from, to));

  beforeEach(() => {
    root = mkdtempSync(join(tmpdir(), 'rung-projects-'));
    for (const folder of ['ios/Rung', 'ios/Rung.xcodeproj', 'android/app/src']) {
      cpSync(folder, join(root, folder), { recursive: true });
    }
  });
  afterEach(() => rmSync(root, { recursive: true }));

  test('a file that Xcode names is missing', () => {
    rmSync(join(root, 'ios/Rung/Sounds/beep_best.wav'));
    expect(checkXcodeProject(`${root}/ios`)).toEqual(['Rung/Sounds/beep_best.wav does not exist.']);
  });

  test('a build setting names a missing file', () => {
    edit(pbxproj, 'ENTITLEMENTS = Rung/Rung', 'ENTITLEMENTS = Rung/Old');
    expect(checkXcodeProject(`${root}/ios`)).toEqual(['Rung/Old.entitlements does not exist.']);
  });

  test('a build phase refers to nothing', () => {
    edit(pbxproj, /.*beep_best.wav in Resources.*PBXBuildFile.*\n/, '');
    expect(checkXcodeProject(`${root}/ios`)).toEqual([
      expect.stringContaining('No object has the id'),
      'Rung/Sounds/beep_best.wav is not built.',
    ]);
  });

  test('the Xcode project does not parse', () => {
    edit(pbxproj, 'objects = {', 'objects =');
    expect(() => checkXcodeProject(`${root}/ios`)).toThrow('Expected');
  });

  test('an Android resource is missing', () => {
    rmSync(join(root, 'android/app/src/main/res/xml/full_backup_content.xml'));
    expect(checkAndroidResources(`${root}/android`)).toEqual([
      'main/AndroidManifest.xml names @xml/full_backup_content, which does not exist.',
    ]);
  });

  test('an Android resource is not well formed', () => {
    edit('android/app/src/main/res/values/colors.xml', '</resources>', '');
    expect(checkAndroidResources(`${root}/android`)).toEqual([
      expect.stringContaining('values/colors.xml is not well formed'),
    ]);
  });
});
