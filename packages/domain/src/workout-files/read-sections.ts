import { isKnownSection, isUnknownSection, SETTINGS_FIELDS } from './classify-nodes';
import type { Item, Scope } from './entry';
import { readEntries } from './read-entries';
import type { FormatSettings } from './read-format';
import { quoteText } from './read-values';
import { findRoundsPair, readRoundSettings, repeatRounds } from './rounds';
import {
  createMapNode,
  createPair,
  createTextPair,
  getPairs,
  hasField,
  type Pair,
  type TreeNode,
} from './tree';

const isUnrepeated = ({ field }: Pair) => field === 'unrepeatedSection';

/** Separates the pairs that hold a workout's entries from those that describe it. */
export function splitSections(ownPairs: readonly Pair[]): { settings: Pair[]; sections: Pair[] } {
  const nestedPairs = ownPairs
    .filter((pair) => hasField(pair, SETTINGS_FIELDS))
    .flatMap(({ value }) => getPairs(value));
  const settings: Pair[] = [];
  const sections: Pair[] = [];
  for (const pair of [...nestedPairs, ...ownPairs])
    (isKnownSection(pair) || isUnknownSection(pair) ? sections : settings).push(pair);

  // A heading such as `AMRAP 20 min` over the only main section gives the workout's format.
  const [main, ...otherMains] = sections.filter((pair) => !isUnrepeated(pair));
  if (main === undefined || otherMains.length > 0 || !/amrap|tabata/i.test(main.key))
    return { settings, sections };
  return {
    settings: [createTextPair('type', main.key, main.lineNumber), ...settings],
    sections: sections.map((pair) =>
      pair === main ? createPair('steps', main.value, main.lineNumber) : pair,
    ),
  };
}

/** Returns the entries of a section. A key that can carry a meaning stays with them as a heading. */
function getSectionNode(pair: Pair): TreeNode {
  const isPlain =
    hasField(pair, ['steps', 'sets', 'fallbackName']) ||
    (pair.field === 'rounds' && pair.value.kind === 'list');
  return isPlain ? pair.value : createMapNode([pair], pair.lineNumber);
}

/** A Tabata or a pyramid sets the targets itself, so its entries need only a name. */
function listFormatDefaults({ tabata, pyramid }: FormatSettings, lineNumber: number): Pair[] {
  if (tabata) return [createTextPair('work', String(tabata.workSec), lineNumber)];
  return pyramid ? [createTextPair('reps', String(pyramid.startReps), lineNumber)] : [];
}

function readMainSections(
  sections: readonly Pair[],
  settings: readonly Pair[],
  format: FormatSettings,
  scope: Scope,
): Item[] {
  // Every other format repeats its steps by itself, and a Tabata also sets their rest.
  const roundsPair = format.format === 'standard' ? findRoundsPair(settings) : undefined;
  const { roundCount, roundRestPair, defaults, isInterleaved } = readRoundSettings(
    // The `weight` of a logged workout is the user's own.
    format.tabata ? [] : settings.filter(({ field }) => field !== 'weight'),
    roundsPair,
    roundsPair ? 'rounds' : 'exercises',
  );
  const sets = sections.flatMap((section) =>
    readEntries(getSectionNode(section), {
      ...scope,
      isInterleaved,
      defaults: [...listFormatDefaults(format, section.lineNumber), ...defaults, ...scope.defaults],
    }),
  );
  const isOnePass = roundCount === 1 && !isInterleaved && sets.length > 0;
  return repeatRounds(isOnePass ? [sets.flat()] : sets, roundCount, roundRestPair).flat();
}

/** Reads the main sections for the workout's rounds, and the warm-up and cool-down once. */
export function readSections(
  sections: readonly Pair[],
  settings: readonly Pair[],
  format: FormatSettings,
  scope: Scope,
): Item[] {
  function readUnrepeated(section: Pair): Item[] {
    if (format.format === 'standard')
      return readEntries(getSectionNode(section), { ...scope, defaults: [] }).flat();
    scope.skipEntry(
      section.lineNumber,
      `${quoteText(section.key)} is left out: a Tabata, AMRAP or pyramid repeats all its steps.`,
    );
    return [];
  }

  const isWarmUp = ({ key }: Pair) => /warm/i.test(key);
  const unrepeatedSections = sections.filter(isUnrepeated);
  return [
    ...unrepeatedSections.filter(isWarmUp).flatMap(readUnrepeated),
    ...readMainSections(
      sections.filter((pair) => !isUnrepeated(pair)),
      settings,
      format,
      scope,
    ),
    ...unrepeatedSections.filter((pair) => !isWarmUp(pair)).flatMap(readUnrepeated),
  ];
}
