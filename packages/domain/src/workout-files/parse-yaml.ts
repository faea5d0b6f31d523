import {
  Composer,
  type Document,
  isAlias,
  isMap,
  isScalar,
  Lexer,
  LineCounter,
  type ParsedNode,
  Parser,
  type YAMLMap,
} from 'yaml';

import { isStorableText } from '../common/schemas';
import { catchImportError, ImportError } from '../import-files/import-error';
import {
  MAX_NESTING_DEPTH,
  MAX_REFERENCED_NODE_COUNT,
  MAX_SCALAR_LENGTH,
  MAX_SYNTAX_ERROR_COUNT,
  MAX_TOKEN_COUNT,
  NESTING_MESSAGE,
  SCALAR_TOO_LONG_MESSAGE,
  TOO_MANY_ERRORS_MESSAGE,
  TOO_MANY_REFERENCES_MESSAGE,
} from './limits';
import {
  createListNode,
  createMapNode,
  createPair,
  createTextNode,
  formatNode,
  getPairs,
  type Pair,
  type TreeNode,
} from './tree';

const STANDARD_TAG_PATTERN = /^(!|tag:yaml\.org,2002:(str|int|float|bool|null|map|seq|timestamp))$/;
const NULL_PATTERN = /^(~|null|Null|NULL)$/;
/** A comma, an anchor, a tag or a quoted scalar, which cannot follow another of its kind. */
const INDICATOR_PATTERN = /^[,&!"']/;
const PROGRESS_INTERVAL_CHARACTERS = 16_384;

/**
 * Counts words, numbers, punctuation marks and line breaks, up to just above `MAX_TOKEN_COUNT`.
 * It is much faster than parsing. Throws `ImportError` at a word or a run of spaces that no value may hold.
 */
export function countTokens(text: string): number {
  const pattern = new RegExp(
    `[a-zA-Z\\u0080-\\uffff]{1,${MAX_SCALAR_LENGTH + 1}}|\\d{1,20}|\\r\\n|[^ ]`,
    'g',
  );
  let tokenCount = 0;
  for (
    let offset = 0;
    tokenCount <= MAX_TOKEN_COUNT && pattern.test(text);
    offset = pattern.lastIndex
  ) {
    if (pattern.lastIndex - offset > MAX_SCALAR_LENGTH)
      throw new ImportError(SCALAR_TOO_LONG_MESSAGE);
    tokenCount += 1;
  }
  return tokenCount;
}

/** Undoes what pasting from a web page or a chat adds. Line numbers do not change. */
function cleanPastedText(text: string): string {
  const unfencedText = text.replace(/\r\n?/g, '\n').replace(/^```\w*$/gm, '');
  if (!unfencedText.includes('\u00a0')) return unfencedText;
  return unfencedText.replace(/^[ \u00a0-]*(?:[\w ]{1,40}:\u00a0)?/gm, (structure) =>
    structure.replaceAll('\u00a0', ' '),
  );
}

/** Lists the pairs that a `<<` key merges from one mapping or from a list of mappings. */
function listMergedPairs(value: TreeNode): Pair[] {
  return value.kind === 'list' ? value.items.flatMap(getPairs) : getPairs(value);
}

function convertDocument(document: Document.Parsed, lineCounter: LineCounter): TreeNode {
  const anchorsByName = new Map<string, { node: TreeNode; height: number }>();
  let referencedNodeCount = 0;
  let deepestLevel = 0;

  function resolveAlias(name: string, lineNumber: number, level: number): TreeNode {
    const anchor = anchorsByName.get(name);
    if (anchor === undefined)
      throw new ImportError(`The alias *${name} has no anchor before it.`, lineNumber);
    referencedNodeCount += anchor.node.nodeCount;
    if (referencedNodeCount > MAX_REFERENCED_NODE_COUNT)
      throw new ImportError(TOO_MANY_REFERENCES_MESSAGE, lineNumber);
    deepestLevel = Math.max(deepestLevel, level + anchor.height);
    if (deepestLevel > MAX_NESTING_DEPTH) throw new ImportError(NESTING_MESSAGE, lineNumber);
    return anchor.node;
  }

  function convertPairs(map: YAMLMap.Parsed, lineNumber: number, level: number): Pair[] {
    const ownPairs: Pair[] = [];
    const mergeValues: TreeNode[] = [];
    for (const item of map.items) {
      const keyNode = convertNode(item.key, lineNumber, level);
      const key = formatNode(keyNode);
      const value = convertNode(item.value, keyNode.lineNumber, level);
      if (key === '<<') mergeValues.push(value);
      else ownPairs.push(createPair(key, value, keyNode.lineNumber));
    }

    // A mapping from exercise names to targets can name an exercise or a rest more than once.
    const canRepeatKeys = ownPairs.every(({ field }) => field === null || field === 'rest');
    const keys = new Set<string>();
    for (const { key, lineNumber: keyLineNumber } of ownPairs) {
      if (keys.has(key) && !canRepeatKeys)
        throw new ImportError(`The key “${key}” appears twice in one entry.`, keyLineNumber);
      keys.add(key);
    }
    for (const pair of mergeValues.flatMap(listMergedPairs)) {
      if (!keys.has(pair.key)) ownPairs.push(pair);
      keys.add(pair.key);
    }
    return ownPairs;
  }

  function convertContent(node: ParsedNode, lineNumber: number, level: number): TreeNode {
    if (isAlias(node)) return resolveAlias(node.source, lineNumber, level);
    if (node.tag !== undefined && !STANDARD_TAG_PATTERN.test(node.tag)) {
      return { kind: 'unknown-tag', tag: node.tag, lineNumber, nodeCount: 1 };
    }
    if (isScalar(node)) {
      const isNull = node.type === 'PLAIN' && NULL_PATTERN.test(node.source);
      if (node.source.length > MAX_SCALAR_LENGTH)
        throw new ImportError(SCALAR_TOO_LONG_MESSAGE, lineNumber);
      if (node.type === 'QUOTE_DOUBLE' && !isStorableText(node.source))
        throw new ImportError('A value holds characters that cannot be stored.', lineNumber);
      return createTextNode(isNull ? '' : node.source.trim(), lineNumber, node.type !== 'PLAIN');
    }
    if (isMap(node)) return createMapNode(convertPairs(node, lineNumber, level + 1), lineNumber);
    const items = node.items.map((item) => convertNode(item, lineNumber, level + 1));
    return createListNode(items, lineNumber);
  }

  function convertNode(node: ParsedNode | null, parentLineNumber: number, level: number): TreeNode {
    if (node === null) return createTextNode('', parentLineNumber);
    const outerDeepestLevel = deepestLevel;
    deepestLevel = level;
    const treeNode = convertContent(node, lineCounter.linePos(node.range[0]).line, level);
    if (!isAlias(node) && node.anchor !== undefined)
      anchorsByName.set(node.anchor, { node: treeNode, height: deepestLevel - level });
    deepestLevel = Math.max(deepestLevel, outerDeepestLevel);
    return treeNode;
  }

  const [syntaxError] = document.errors;
  if (syntaxError)
    throw new ImportError(
      `This is not valid YAML: ${syntaxError.message}.`,
      lineCounter.linePos(syntaxError.pos[0]).line,
    );
  return convertNode(document.contents, 1, 0);
}

/**
 * Parses every document of `text` into a tree, or into the error that makes it unreadable.
 * It yields the parsed fraction at intervals, so that a caller can show progress.
 */
export function* parseYaml(text: string): Generator<number, (TreeNode | ImportError)[]> {
  const lineCounter = new LineCounter();
  lineCounter.addNewLine(0);
  const parser = new Parser(lineCounter.addNewLine);
  // The failsafe schema keeps `1:30` and `010` as text. The library's own key check is quadratic.
  const composer = new Composer({ schema: 'failsafe', uniqueKeys: false });
  const trees: (TreeNode | ImportError)[] = [];
  const addDocuments = (documents: Iterable<Document.Parsed>) => {
    for (const document of documents)
      trees.push(catchImportError(() => convertDocument(document, lineCounter)));
  };

  let nextProgressOffset = PROGRESS_INTERVAL_CHARACTERS;
  let previousLexeme = '';
  let errorCount = 0;
  for (const lexeme of new Lexer().lex(cleanPastedText(text))) {
    for (const token of parser.next(lexeme)) {
      if (token.type === 'error') errorCount += 1;
      addDocuments(composer.next(token));
    }
    // The composer allocates an Error for each misplaced indicator, and has no limit of its own.
    if (
      INDICATOR_PATTERN.test(lexeme) &&
      INDICATOR_PATTERN.test(previousLexeme) &&
      lexeme[0] === previousLexeme[0]
    )
      errorCount += 1;
    if (lexeme.trim() !== '') previousLexeme = lexeme;
    if (errorCount > MAX_SYNTAX_ERROR_COUNT)
      return [new ImportError(TOO_MANY_ERRORS_MESSAGE, lineCounter.lineStarts.length)];
    if (parser.stack.length > MAX_NESTING_DEPTH)
      return [new ImportError(NESTING_MESSAGE, lineCounter.lineStarts.length)];
    if (parser.offset >= nextProgressOffset) {
      nextProgressOffset = parser.offset + PROGRESS_INTERVAL_CHARACTERS;
      yield parser.offset / text.length;
    }
  }
  for (const token of parser.end()) addDocuments(composer.next(token));
  addDocuments(composer.end());
  return trees;
}
