const { copyFileSync, mkdirSync } = require('node:fs');
const { basename, join } = require('node:path');

const MODULE_PATHS = [
  'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Lets the preview serve pdf.js, and the files that tesseract.js would otherwise download. */
exports.copyRecognizerFiles = () => {
  const outputDirectory = join(__dirname, '../public/recognizer');
  mkdirSync(outputDirectory, { recursive: true });
  for (const modulePath of MODULE_PATHS) {
    copyFileSync(require.resolve(modulePath), join(outputDirectory, basename(modulePath)));
  }
};
