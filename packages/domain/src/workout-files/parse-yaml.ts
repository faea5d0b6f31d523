import * as yaml from 'yaml';

import { isStorableText } from '../common/schemas';
import { catchImportError, ImportError } from '../import-files/import-error';
import { checkLimit, LIMITS } from './limits';
import { resolveKey } from './synonyms';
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
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/^```\w*$/gm, '')
    .replace(/^[ \u00a0-]*(?:[\w ]{1,40}:\u00a0)?/gm, (start) => start.replaceAll('\u00a0', ' '));
}

function convertDocument(document: yaml.Document.Parsed, lineCounter: yaml.LineCounter): TreeNode {
  const nodesByAnchor = new Map<string, TreeNode>();
  let referencedNodeCount = 0;

  function resolveAlias(name: string, lineNumber: number): TreeNode {
    const node = nodesByAnchor.get(name);
    if (!node) throw new ImportError(`The alias *${name} has no anchor before it.`, lineNumber);
    checkLimit('repeatedNodes', (referencedNodeCount += node.nodeCount), lineNumber);
    return node;
  }

  function convertPairs(map: yaml.YAMLMap.Parsed, lineNumber: number): Pair[] {
    const ownPairs: Pair[] = [];
    let mergeValues: TreeNode[] = [];
    for (const item of map.items) {
      const keyNode = convertNode(item.key, lineNumber);
      const key = tree.formatNode(keyNode);
      const value = convertNode(item.value, keyNode.lineNumber);
      const hasAnchor = item.value?.anchor !== undefined;
      if (key === '<<')
        mergeValues = mergeValues.concat(value.kind === 'list' ? value.items : value);
      else
        ownPairs.push({
          key,
          value,
          hasAnchor,
          lineNumber: keyNode.lineNumber,
          ...resolveKey(key),
        });
    }

    // A mapping from exercise names to targets can name an exercise or a rest more than once.
    const canRepeatKeys = ownPairs.every((pair) => tree.hasField(pair, null, 'rest'));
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

  function convertContent(node: yaml.ParsedNode, lineNumber: number): TreeNode {
    if (yaml.isAlias(node)) return resolveAlias(node.source, lineNumber);
    if (node.tag !== undefined && !STANDARD_TAG_PATTERN.test(node.tag))
      return tree.createErrorNode(node.tag, lineNumber, `The tag ${node.tag} is not supported.`);
    if (yaml.isMap(node)) return tree.createMapNode(convertPairs(node, lineNumber), lineNumber);
    if (yaml.isSeq(node)) {
      const items = node.items.map((item) => convertNode(item, lineNumber));
      return tree.createListNode(items, lineNumber);
    }
    checkLimit('scalarLength', node.source.length, lineNumber);
    if (node.type === 'QUOTE_DOUBLE' && !isStorableText(node.source))
      throw new ImportError('A value holds characters that cannot be stored.', lineNumber);
    const isNull = node.type === 'PLAIN' && NULL_PATTERN.test(node.source);
    return tree.createTextNode(isNull ? '' : node.source.trim(), lineNumber, node.type !== 'PLAIN');
  }

  function convertNode(node: yaml.ParsedNode | null, parentLineNumber: number): TreeNode {
    if (node === null) return tree.createTextNode('', parentLineNumber);
    const treeNode = convertContent(node, lineCounter.linePos(node.range[0]).line);
    checkLimit('depth', treeNode.height, treeNode.lineNumber);
    if (!yaml.isAlias(node) && node.anchor !== undefined) nodesByAnchor.set(node.anchor, treeNode);
    return treeNode;
  }

  const [error] = document.errors;
  const errorLineNumber = error && lineCounter.linePos(error.pos[0]).line;
  if (error) throw new ImportError(`This is not valid YAML: ${error.message}.`, errorLineNumber);
  return convertNode(document.contents, 1);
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
  const distinctTexts = new Set<string>();
  for (const lexeme of new yaml.Lexer().lex(cleanPastedText(text))) {
    for (const token of parser.next(lexeme)) {
      if (token.type === 'error') errorCount += 1;
      addDocuments(composer.next(token));
    }
    if (lexeme === yaml.CST.SCALAR) checkLimit('scalars', (scalarCount += 1));
    if (lexeme.trim() === '') continue;
    // The composer allocates an Error for each misplaced indicator, and has no limit of its own.
    if (lexeme[0] === previousLexeme[0] && INDICATOR_PATTERN.test(lexeme)) errorCount += 1;
    previousLexeme = lexeme;
    for (const part of distinctTexts.has(lexeme) ? [] : lexeme.split(/[\n,;+/]/))
      checkLimit('distinctTexts', distinctTexts.add(part).size);
    checkLimit('syntaxErrors', errorCount, lineCounter.lineStarts.length);
    checkLimit('depth', parser.stack.length, lineCounter.lineStarts.length);
    if (parser.offset < nextProgressOffset) continue;
    nextProgressOffset = parser.offset + PROGRESS_INTERVAL_CHARACTERS;
    yield parser.offset / text.length;
  }
  for (const token of parser.end()) addDocuments(composer.next(token));
  addDocuments(composer.end());
  return trees;
}
