import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION = { '.swift': 'swift', '.kt': 'kotlin' };

registerDynamicLanguage({ kotlin, swift });

const sourcePaths = readdirSync(__dirname, { recursive: true }).filter(
  (filePath) => path.extname(filePath) in LANGUAGES_BY_EXTENSION,
);

/** The parser marks an unexpected token with ERROR, and inserts a missing one as an empty leaf. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

it.each(sourcePaths)('%s has no syntax errors', (sourcePath) => {
  const language = LANGUAGES_BY_EXTENSION[path.extname(sourcePath)];
  const source = readFileSync(path.join(__dirname, sourcePath), 'utf8');

  expect(findSyntaxErrors(parse(language, source).root())).toEqual([]);
});

it.each([
  ['swift', 'func run() { let = 1 }'],
  ['swift', 'func run() { print(1 }'],
  ['kotlin', 'fun run() { val = = 1 }'],
  ['kotlin', 'fun run() { print(1 }'],
])('the %s grammar rejects %s', (language, source) => {
  expect(findSyntaxErrors(parse(language, source).root())).not.toEqual([]);
});
