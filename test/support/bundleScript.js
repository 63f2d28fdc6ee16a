const { join, parse } = require('node:path');
const { buildSync } = require('esbuild');

// Inside node_modules, so that the bundle resolves the native SQLCipher addon.
const OUTPUT_DIRECTORY = join(__dirname, '../../node_modules/.cache/scripts');

/** Bundles a TypeScript entry point for plain Node, and returns the path of the bundle. */
const bundleScript = (entryPath) => {
  const outfile = join(OUTPUT_DIRECTORY, `${parse(entryPath).name}.cjs`);
  buildSync({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['@signalapp/sqlcipher'],
  });
  return outfile;
};

module.exports = { bundleScript };
