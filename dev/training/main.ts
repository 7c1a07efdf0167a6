/** `npm run train:reader` makes the recogniser's adapter again, from invented print alone. */
import { writeFile } from 'node:fs/promises';

import { createExampleMaker, type Example } from './examples';
import { trainAdapter } from './learn';

const EXAMPLES = 30_000;
const REPORT_EVERY = 2000;
const TARGET = 'reader/src/text/models/adapter.json';

const makeExample = await createExampleMaker();
const examples: Example[] = [];
while (examples.push(await makeExample(examples.length)) < EXAMPLES) {
  if (examples.length % REPORT_EVERY === 0)
    console.log(`Printed ${examples.length} of ${EXAMPLES} lines`);
}
await writeFile(TARGET, `${JSON.stringify(await trainAdapter(examples))}\n`);
console.log(`Wrote ${TARGET}`);
