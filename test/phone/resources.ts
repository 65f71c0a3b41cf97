import { existsSync } from 'node:fs';
import { join } from 'node:path';

const inProject = (...path) => existsSync(join(__dirname, '../..', ...path));

// The fakes look in the real projects, so a name that no resource has fails a test.
export const hasAndroidResource = (path) => inProject('android/app/src/main/res', path);
export const hasIosSound = (name) => inProject('ios/Rung/Sounds', name);
