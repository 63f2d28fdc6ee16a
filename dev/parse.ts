import { resolve } from 'node:path';

const USAGE = [
  'Usage: npm run -s parse -- lab FILE.pdf',
  '       npm run -s parse -- import FILE [--password TEXT] [--date-order dmy|mdy] [--today YYYY-MM-DD]',
].join('\n');

const parseFile = async ([command, file, ...flags]: string[]): Promise<unknown> => {
  if (file === undefined) throw new Error(USAGE);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (command === 'lab') return (await import('./scan/parseLabFile')).parseLabFile(path);
  if (command === 'import') return (await import('./parseImport')).parseImport(path, flags);
  throw new Error(USAGE);
};

parseFile(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
