import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import { findFigure } from '../../src/catalogue/figures';
import { figuresByFile } from '../../src/catalogue/figures-by-file';
import { figureSchema } from '../../src/domain/figures/format';
import { darkColours, lightColours } from '../../src/ui/colours';
import { describePoses } from './describe-poses';
import { findFaults } from './faults';
import { packStills } from './pack-stills';
import { contactSheets, type Entry } from './sheets';

const FOLDER = '.output/figures';
const STILLS = 'src/catalogue/stills.generated.json';
const flag = { type: 'boolean', default: false } as const;
const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { light: flag, mid: flag, stills: flag, grid: flag, numbers: flag, write: flag },
});

if (options.write) {
  writeFileSync(STILLS, `${JSON.stringify(packStills(), null, 2)}\n`);
  console.log(STILLS);
  process.exit();
}

function complain(id: string, fault: string): void {
  console.error(`${id}: ${fault}`);
  process.exitCode = 1;
}

const entries: Entry[] = [];
for (const [file, sources] of Object.entries(figuresByFile)) {
  for (const [id, source] of Object.entries(sources)) {
    if (filters.length > 0 && !filters.some((filter) => filter === file || id.includes(filter)))
      continue;
    const { error } = figureSchema.safeParse(source);
    if (error) complain(id, z.prettifyError(error));
    const figure = error ? undefined : findFigure(id);
    if (!figure) continue;
    entries.push({ id, figure });
    if (options.numbers) console.log(`${id}\n${describePoses(figure)}`);
    for (const fault of findFaults(figure)) complain(id, fault);
  }
}
if (entries.length === 0) complain(filters.join(' '), 'no figure to draw');

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
const sheets = contactSheets(entries, {
  ...options,
  colours: options.light ? lightColours : darkColours,
});
void Promise.all(
  sheets.map(async (svg, index) => {
    const path = `${FOLDER}/sheet-${index + 1}.png`;
    await sharp(Buffer.from(svg)).toFile(path);
    return path;
  }),
).then((paths) => console.log(paths.join('\n')));
