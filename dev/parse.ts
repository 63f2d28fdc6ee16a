import { resolve } from 'node:path';

const USAGE = 'Usage: npm run -s parse -- lab FILE.pdf';

const parseFile = async (command?: string, file?: string): Promise<unknown> => {
  if (file === undefined) throw new Error(USAGE);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (command === 'lab') return (await import('./scan/parseLabFile')).parseLabFile(path);
  throw new Error(USAGE);
};

parseFile(process.argv[2], process.argv[3]).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
