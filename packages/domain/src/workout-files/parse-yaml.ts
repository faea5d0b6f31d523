import * as yaml from 'yaml';

import { isStorableText } from '../common/schemas';
import { catchImportError, ImportError } from '../import-files/import-error';
import { checkLimit, LIMITS } from './limits';
import * as tree from './tree';
import type { Pair, TreeNode } from './tree';

const STANDARD_TAG_PATTERN = /^(!|tag:yaml\.org,2002:(str|int|float|bool|null|map|seq|timestamp))$/;
const NULL_PATTERN = /^(~|null|Null|NULL)$/;
/** A comma, an anchor, a tag or a quoted scalar, which cannot follow another of its kind. */
const INDICATOR_PATTERN = /^[,&!"']/;
const PROGRESS_INTERVAL_CHARACTERS = 16_384;

/** Checks the limits that need no parsing, which is far slower. */
function checkTokens(text: string): void {
  const word = `[a-zA-Z\\u0080-\\uffff]{1,${LIMITS.scalarLength.max + 1}}`;
  const pattern = new RegExp(`${word}|\\d{1,20}|\\r\\n|[^ ]`, 'g');
  for (let count = 1, offset = 0; pattern.test(text); count += 1, offset = pattern.lastIndex) {
    checkLimit('scalarLength', pattern.lastIndex - offset);
    checkLimit('tokens', count);
  }
}

/** Undoes what pasting from a web page or a chat adds. Line numbers do not change. */
function cleanPastedText(text: string): string {
  const unfencedText = text.replace(/\r\n?/g, '\n').replace(/^```\w*$/gm, '');
  if (!unfencedText.includes('\u00a0')) return unfencedText;
  return unfencedText.replace(/^[ \u00a0-]*(?:[\w ]{1,40}:\u00a0)?/gm, (structure) =>
    structure.replaceAll('\u00a0', ' '),
  );
}

function convertDocument(document: yaml.Document.Parsed, lineCounter: yaml.LineCounter): TreeNode {
  const anchorsByName = new Map<string, { node: TreeNode; height: number }>();
  let referencedNodeCount = 0;
  let deepestLevel = 0;

  function resolveAlias(name: string, lineNumber: number, level: number): TreeNode {
    const anchor = anchorsByName.get(name);
    if (anchor === undefined)
      throw new ImportError(`The alias *${name} has no anchor before it.`, lineNumber);
    referencedNodeCount += anchor.node.nodeCount;
    checkLimit('repeatedNodes', referencedNodeCount, lineNumber);
    deepestLevel = Math.max(deepestLevel, level + anchor.height);
    checkLimit('depth', deepestLevel, lineNumber);
    return anchor.node;
  }

  function convertPairs(map: yaml.YAMLMap.Parsed, lineNumber: number, level: number): Pair[] {
    const ownPairs: Pair[] = [];
    let mergeValues: TreeNode[] = [];
    for (const item of map.items) {
      const keyNode = convertNode(item.key, lineNumber, level);
      const key = tree.formatNode(keyNode);
      const value = convertNode(item.value, keyNode.lineNumber, level);
      if (key === '<<')
        mergeValues = mergeValues.concat(value.kind === 'list' ? value.items : value);
      else ownPairs.push(tree.createPair(key, value, keyNode.lineNumber));
    }

    // A mapping from exercise names to targets can name an exercise or a rest more than once.
    const canRepeatKeys = ownPairs.every(({ field }) => field === null || field === 'rest');
    const keys = new Set<string>();
    for (const { key, lineNumber: keyLineNumber } of ownPairs) {
      if (keys.has(key) && !canRepeatKeys)
        throw new ImportError(`The key “${key}” appears twice in one entry.`, keyLineNumber);
      keys.add(key);
    }
    for (const pair of mergeValues.flatMap(tree.getPairs)) {
      if (!keys.has(pair.key)) ownPairs.push(pair);
      keys.add(pair.key);
    }
    return ownPairs;
  }

  function convertContent(node: yaml.ParsedNode, lineNumber: number, level: number): TreeNode {
    if (yaml.isAlias(node)) return resolveAlias(node.source, lineNumber, level);
    if (node.tag !== undefined && !STANDARD_TAG_PATTERN.test(node.tag)) {
      return { kind: 'unknown-tag', tag: node.tag, lineNumber, nodeCount: 1 };
    }
    if (yaml.isScalar(node)) {
      const isNull = node.type === 'PLAIN' && NULL_PATTERN.test(node.source);
      checkLimit('scalarLength', node.source.length, lineNumber);
      if (node.type === 'QUOTE_DOUBLE' && !isStorableText(node.source))
        throw new ImportError('A value holds characters that cannot be stored.', lineNumber);
      return tree.createTextNode(
        isNull ? '' : node.source.trim(),
        lineNumber,
        node.type !== 'PLAIN',
      );
    }
    if (yaml.isMap(node))
      return tree.createMapNode(convertPairs(node, lineNumber, level + 1), lineNumber);
    const items = node.items.map((item) => convertNode(item, lineNumber, level + 1));
    return tree.createListNode(items, lineNumber);
  }

  function convertNode(
    node: yaml.ParsedNode | null,
    parentLineNumber: number,
    level: number,
  ): TreeNode {
    if (node === null) return tree.createTextNode('', parentLineNumber);
    const outerDeepestLevel = deepestLevel;
    deepestLevel = level;
    const treeNode = convertContent(node, lineCounter.linePos(node.range[0]).line, level);
    if (!yaml.isAlias(node) && node.anchor !== undefined)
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
  checkTokens(text);
  const lineCounter = new yaml.LineCounter();
  lineCounter.addNewLine(0);
  const parser = new yaml.Parser(lineCounter.addNewLine);
  // The failsafe schema keeps `1:30` and `010` as text. The library's own key check is quadratic.
  const composer = new yaml.Composer({ schema: 'failsafe', uniqueKeys: false });
  const trees: (TreeNode | ImportError)[] = [];
  const addDocuments = (documents: Iterable<yaml.Document.Parsed>) => {
    for (const document of documents)
      trees.push(catchImportError(() => convertDocument(document, lineCounter)));
  };

  let nextProgressOffset = PROGRESS_INTERVAL_CHARACTERS;
  let [previousLexeme, errorCount, scalarCount] = ['', 0, 0];
  for (const lexeme of new yaml.Lexer().lex(cleanPastedText(text))) {
    for (const token of parser.next(lexeme)) {
      if (token.type === 'error') errorCount += 1;
      addDocuments(composer.next(token));
    }
    // The composer allocates an Error for each misplaced indicator, and has no limit of its own.
    if (lexeme[0] === previousLexeme[0] && INDICATOR_PATTERN.test(lexeme)) errorCount += 1;
    if (lexeme.trim() !== '') previousLexeme = lexeme;
    if (lexeme === yaml.CST.SCALAR) checkLimit('scalars', (scalarCount += 1));
    if (errorCount > 0) checkLimit('syntaxErrors', errorCount, lineCounter.lineStarts.length);
    checkLimit('depth', parser.stack.length, lineCounter.lineStarts.length);
    if (parser.offset >= nextProgressOffset) {
      nextProgressOffset = parser.offset + PROGRESS_INTERVAL_CHARACTERS;
      yield parser.offset / text.length;
    }
  }
  for (const token of parser.end()) addDocuments(composer.next(token));
  addDocuments(composer.end());
  return trees;
}
