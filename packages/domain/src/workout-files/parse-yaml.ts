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

import { catchImportError, ImportError } from './import-result';
import {
  MAX_NESTING_DEPTH,
  MAX_REFERENCED_NODE_COUNT,
  NESTING_MESSAGE,
  TOO_MANY_REFERENCES_MESSAGE,
} from './limits';
import {
  createListNode,
  createMapNode,
  createPair,
  createTextNode,
  formatValue,
  getPairs,
  type Pair,
  type TreeNode,
} from './tree';

const STANDARD_TAG_PATTERN = /^(!|tag:yaml\.org,2002:(str|int|float|bool|null|map|seq|timestamp))$/;
const NULL_PATTERN = /^(~|null|Null|NULL)$/;
const PROGRESS_INTERVAL_CHARACTERS = 16_384;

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
      const key = formatValue(keyNode);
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
      return createTextNode(isNull ? '' : node.source.trim(), lineNumber);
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
  for (const lexeme of new Lexer().lex(cleanPastedText(text))) {
    for (const token of parser.next(lexeme)) addDocuments(composer.next(token));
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
