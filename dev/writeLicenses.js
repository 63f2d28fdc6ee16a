// Writes the notices that Settings > About > Licences shows. Run `npm run licenses` after changing a dependency.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = join(__dirname, '..');

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
const unwrapParagraphs = (text) =>
  text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const readNotice = (name) => {
  const directory = join(ROOT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(join(directory, fileName), 'utf8')));
  return { name, license, text: texts.join('\n\n') || license };
};

const notices = Object.keys(dependencies).sort().map(readNotice);
writeFileSync(join(ROOT_DIRECTORY, 'assets/licenses.json'), `${JSON.stringify(notices, null, 2)}\n`);
