// npm runs this in a clone after every install, and when another project installs Capazo from git.
// Only the second needs a build now; a clone builds when a command first needs it.
import fs from 'node:fs';

import { ensureBuilt } from './lib/build.mjs';
import { ROOT } from './lib/shell.mjs';

if (fs.realpathSync(process.env.INIT_CWD ?? ROOT) !== ROOT) await ensureBuilt();
