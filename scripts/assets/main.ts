// Redraws the icons, the splash screen and the beeps: `npx tsx scripts/assets/main.ts`.
import { execFileSync } from 'node:child_process';
import { writeBeeps } from './beeps';
import { GROUND, writeIcons } from './icons';
import { MARK } from './places';

function writeSplash(): void {
  const options = [
    '--platforms=android,ios',
    `--background=${GROUND}`,
    '--logo-width=120',
    // These copies are for a splash animated in JavaScript, which the app does not have.
    '--assets-output=.output/bootsplash',
  ];
  execFileSync('npx', ['react-native-bootsplash', 'generate', MARK, ...options], {
    stdio: 'inherit',
  });
}

void Promise.all([writeIcons(), writeBeeps()]).then(writeSplash);
