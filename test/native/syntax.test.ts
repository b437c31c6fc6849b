import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, findFiles, MODULES_DIRECTORY, runTool } from './project';

/** The parser marks text that it cannot parse as ERROR, and a missing token as an empty node. */
const SYNTAX_ERROR_RULE = {
  any: [{ kind: 'ERROR' }, { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } }],
};

function findSyntaxErrors(language: string, directory: string) {
  const rules = JSON.stringify({ id: 'syntax-error', language, rule: SYNTAX_ERROR_RULE });
  const output = runTool('ast-grep', ['scan', '--json', '--inline-rules', rules, directory]);
  return JSON.parse(output).map(({ file, range }: any) => `${file}:${range.start.line + 1}`);
}

describe.each([
  { language: 'kotlin', extension: '.kt', invalidSource: 'fun run() { print(1 }' },
  { language: 'swift', extension: '.swift', invalidSource: 'func run() { print(1 }' },
])('$language syntax', ({ language, extension, invalidSource }) => {
  const temporaryDirectory = createTemporaryDirectory();

  it('is valid in every local module', () => {
    expect(findFiles(MODULES_DIRECTORY, extension)).not.toEqual([]);
    expect(findSyntaxErrors(language, MODULES_DIRECTORY)).toEqual([]);
  });

  it('is invalid with an unclosed parenthesis', () => {
    fs.writeFileSync(path.join(temporaryDirectory, `Invalid${extension}`), invalidSource);

    expect(findSyntaxErrors(language, temporaryDirectory)).not.toEqual([]);
  });
});
