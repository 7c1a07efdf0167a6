// npm runs this after every install in a clone, which builds later, when a command needs it.
// It also runs it before packing, and when another project installs Capazo from git.
import fs from 'node:fs';

import { carryRuntime, ensureBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { ROOT } from './lib/shell.mjs';

const forAnotherProject = fs.realpathSync(process.env.INIT_CWD ?? ROOT) !== ROOT;

if (forAnotherProject || process.env.npm_command === 'pack') {
  if (!forAnotherProject) await ensureInstalled();
  await ensureBuilt();
  carryRuntime();
}
