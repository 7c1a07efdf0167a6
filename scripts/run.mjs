// Runs one of the project's tools, after installing and building what it lacks.
// Usage: node scripts/run.mjs [--build] [--browser] [TOOL ARGUMENT...]
import { ensureBuilt } from './lib/build.mjs';
import { ensureChromium } from './lib/chromium.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

const NEEDS = { '--build': ensureBuilt, '--browser': ensureChromium };
const words = process.argv.slice(2);

await ensureInstalled();
while (words[0] in NEEDS) await NEEDS[words.shift()]();
if (words.length > 0) await run(words[0], words.slice(1), { stdout: 'inherit' });
