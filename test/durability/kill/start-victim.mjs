import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { argv } from 'node:process';
import { Script } from 'node:vm';

// Compiling is nearly half of a victim's short life, so each that gets through its scenario leaves
// its compiled code for the next. Node's own compile cache needs version 22 and a clean exit.

const [bundle, ...args] = argv.slice(2);
const cache = `${bundle}.cache`;
const script = new Script(`(exports, require) => {${readFileSync(bundle, 'utf8')}\n}`, {
  filename: bundle,
  cachedData: existsSync(cache) ? readFileSync(cache) : undefined,
});

const victim = {};
script.runInThisContext()(victim, createRequire(bundle));
await victim.run(args, () => writeFileSync(cache, script.createCachedData()));
