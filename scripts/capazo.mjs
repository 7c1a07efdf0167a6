// The `capazo` command from a clone. It runs in this process, so that it receives signals itself.
import { DIST, ensureBuilt, ensureServerBuilt } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';

await ensureInstalled();
await (process.argv[2] === 'serve' ? ensureBuilt() : ensureServerBuilt());
await import(`../${DIST}/server/capazo.mjs`);
