import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listModuleSources, listPatchedSources } from './projectFiles';

registerDynamicLanguage({ swift });

/** The grammar misreads `#if` among declarations. Blanking the directives keeps every branch. */
const CONDITIONAL_DIRECTIVE = /^[ \t]*#(if|elseif|else|endif)\b.*$/gm;

/** The parser recovers from a missing token by inserting a leaf with no text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Returns 1-based line numbers. */
export function findSwiftErrorLines(source: string): number[] {
  const root = parse('swift', source.replace(CONDITIONAL_DIRECTIVE, '')).root();
  return findInvalidNodes(root).map((node) => node.range().start.line + 1);
}

export function checkSwiftSyntax(): string[] {
  return [...listModuleSources('.swift'), ...listPatchedSources('.swift')].flatMap((file) =>
    findSwiftErrorLines(readFileSync(file, 'utf8')).map((line) => `${file}:${line}: syntax error`),
  );
}
