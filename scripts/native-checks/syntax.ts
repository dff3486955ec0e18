import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift, kotlin });

/** tree-sitter marks a token that it cannot place as ERROR, and gives a missing one no text. */
function listErrorLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

function findSyntaxErrors(language: string, source: string): number[] {
  return listErrorLines(parse(language, source).root());
}

/** Checks syntax only. Types need Xcode and the Android SDK. */
export function defineSyntaxChecks(): void {
  test('the parser reports an unclosed brace and an unclosed call', () => {
    assert.notDeepEqual(findSyntaxErrors('swift', 'struct Timer {\n  let id: String\n'), []);
    assert.notDeepEqual(findSyntaxErrors('kotlin', 'fun run() { print(1 }'), []);
  });

  for (const file of globSync('{modules,targets}/**/*.{swift,kt}')) {
    test(`${file} parses`, () => {
      const language = file.endsWith('.swift') ? 'swift' : 'kotlin';
      const errorLines = findSyntaxErrors(language, readFileSync(file, 'utf8'));
      assert.deepEqual(errorLines, [], `syntax error in lines ${errorLines.join(', ')}`);
    });
  }
}
