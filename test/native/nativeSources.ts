import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const PROJECT_ROOT = join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['modules', 'plugins', 'targets'];
const LANGUAGE_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({ swift, kotlin });

export const listNativeSourcePaths = () =>
  SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' }).map((path) =>
      join(directory, path),
    ),
  ).filter((path) => extname(path) in LANGUAGE_BY_EXTENSION && !path.includes('/build/'));

export const readSource = (path) => readFileSync(join(PROJECT_ROOT, path), 'utf8');

export const parseNativeSource = (path, text = readSource(path)) =>
  parse(LANGUAGE_BY_EXTENSION[extname(path)], text).root();
