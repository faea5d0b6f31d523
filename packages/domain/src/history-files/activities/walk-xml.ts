import { Parser } from 'htmlparser2';

import { ImportError, type Progress } from '../../import-files';

const CHUNK_LENGTH = 8192;
const MAX_DEPTH = 64;
const DAMAGED_MESSAGE = 'The file is incomplete or invalid XML.';

export interface XmlElement {
  /** Without a namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  text: string;
}

/** Calls `visitElement` as each element closes, with its ancestors from the root down. */
export function* walkXml(
  text: string,
  visitElement: (element: XmlElement, ancestors: readonly XmlElement[]) => void,
): Progress<void> {
  if (!text.includes('<')) throw new ImportError(DAMAGED_MESSAGE);
  const openElements: XmlElement[] = [];
  let isAtEnd = false;
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
        if (openElements.push({ name, attributes, text: '' }) > MAX_DEPTH)
          throw new ImportError(DAMAGED_MESSAGE);
      },
      ontext(content) {
        const element = openElements.at(-1);
        if (element) element.text += content.trim();
      },
      onclosetag() {
        // The parser closes whatever a truncated file leaves open.
        if (isAtEnd) throw new ImportError(DAMAGED_MESSAGE);
        const element = openElements.pop();
        if (element) visitElement(element, openElements);
      },
    },
    { xmlMode: true },
  );
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
    yield offset / text.length;
  }
  isAtEnd = true;
  parser.end();
}

const TIME_ZONE_PATTERN = /(Z|[+-]\d\d:?\d\d)$/i;

/** GPX and TCX times are UTC, but `Date.parse` reads a time without a zone as local. */
export function parseXmlTimeMs(text: string): number {
  return Date.parse(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`);
}
