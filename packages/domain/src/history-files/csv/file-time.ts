import { lightFormat } from 'date-fns/lightFormat';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A time as a file states it. The two readings differ for a date such as 03/04/2025. */
export interface FileTime {
  /** Null where that order gives no date. */
  timesMs: Record<DateOrder, number | null>;
  hasTimeOfDay: boolean;
}

/** The beginnings of each month's names in the languages that Hevy exports, without accents. */
const MONTH_PREFIXES = [
  'jan ene gen oca sty tammi янв',
  'feb fev sub lut helmi фев',
  'mar mrz mrt maalis мар',
  'apr abr avr nis kwi huhti апр',
  'may mai mag mei maj touko мая май',
  'jun juin giu haz cze kesä июн',
  'jul juil lug tem lip heinä июл',
  'aug ago aou agu sie elo авг',
  'sep set eyl wrz syys сен',
  'oct okt out ott eki paz loka окт',
  'nov kas lis marras ноя',
  'dec dez dic ara gru des joulu дек',
].map((prefixes) => prefixes.normalize('NFD').replace(/\p{M}/gu, '').split(' '));

const TIME_OF_DAY_PATTERN =
  /[T\s,]+(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*([ap])?(?:\.? ?m\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
/** A date without a time is imported at noon, which is that date in most time zones. */
const DEFAULT_HOUR = 12;
const MIN_YEAR = 1990;
const MAX_YEAR = 2199;

type DateParts = [year: number, month: number, day: number];

/** Takes the last match, because the Finnish November, "marraskuu", also starts with "mar". */
function findMonth(word: string): number {
  const name = word.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  return (
    MONTH_PREFIXES.findLastIndex((prefixes) => prefixes.some((prefix) => name.startsWith(prefix))) +
    1
  );
}

const expandYear = (year: number) => (year < 100 ? 2000 + year : year);

/** Returns the day-first and the month-first reading. */
function parseDate(text: string): [DateParts, DateParts] | null {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const month = (text.match(/\p{L}{3,}/gu) ?? []).map(findMonth).findLast((value) => value > 0);
  let parts: DateParts;
  if (month !== undefined && numbers.length === 2) {
    parts = first > 31 ? [first, month, second] : [expandYear(second), month, first];
  } else if (numbers.length !== 3) {
    return null;
  } else if (first > 31) {
    parts = [first, second, third];
  } else {
    parts = [expandYear(third), second, first];
    // No locale writes the month first with dots.
    if (!text.includes('.')) return [parts, [expandYear(third), first, second]];
  }
  return [parts, parts];
}

function parseZoneOffsetMs(zone: string): number {
  const [, sign, hours, minutes] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  if (sign === undefined) return 0;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** Rewrites a spreadsheet's count of days since 30 December 1899 as a date. */
function expandSerialDate(text: string): string {
  if (!/^\d{5}([.,]\d+)?$/.test(text)) return text;
  const dayCount = Number(text.replace(',', '.'));
  const isoText = new Date(
    Date.UTC(1899, 11, 30) + Math.round(dayCount * 86_400) * 1000,
  ).toISOString();
  return isoText.slice(0, Number.isInteger(dayCount) ? 10 : 19);
}

/** Moves a Chinese, Japanese or Korean half of the day behind the time, as AM or PM. */
const translateMeridiem = (text: string) =>
  text
    .replace(/(上午|午前|오전) ?([\d:]+)/, ' $2 AM')
    .replace(/(下午|午後|오후) ?([\d:]+)/, ' $2 PM');

/** Reads a time without a zone as local. Returns null if `cell` is not a date in either order. */
export function parseFileTime(cell: string): FileTime | null {
  const text = translateMeridiem(expandSerialDate(cell));
  const time = TIME_OF_DAY_PATTERN.exec(text);
  const [, hourText = DEFAULT_HOUR, minuteText = 0, secondText = 0, meridiem, zone] = time ?? [];
  const hour = meridiem
    ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : Number(hourText);
  const [minute, secondMs] = [Number(minuteText), Math.round(Number(secondText) * 1000)];
  const readings = parseDate(text.slice(0, time?.index));
  if (readings === null || hour > 23 || minute > 59 || secondMs >= 60_000) return null;

  function convertToTimeMs([year, month, day]: DateParts): number | null {
    const utcDate = new Date(Date.UTC(year, month - 1, day, hour, minute));
    const isDate = utcDate.getUTCMonth() === month - 1 && utcDate.getUTCDate() === day;
    if (!isDate || year < MIN_YEAR || year >= MAX_YEAR) return null;
    if (zone) return utcDate.getTime() - parseZoneOffsetMs(zone) + secondMs;
    return new Date(year, month - 1, day, hour, minute).getTime() + secondMs;
  }

  const [dayFirst, monthFirst] = [convertToTimeMs(readings[0]), convertToTimeMs(readings[1])];
  if (dayFirst === null && monthFirst === null) return null;
  return { timesMs: { dayFirst, monthFirst }, hasTimeOfDay: time !== null };
}

/** True if a date with a two-digit year, such as 24-03-14, is another date with the year first. */
export function hasAmbiguousYear(cell: string): boolean {
  const [, first, last] = /^(\d\d)[-/.]\d\d[-/.](\d\d)(?!\d)/.exec(cell) ?? [];
  return first !== last && Number(first) <= 31 && parseFileTime(`20${cell}`) !== null;
}

/** Returns the reading in `dateOrder`, or the only reading that is a date. */
export function resolveTimeMs({ timesMs }: FileTime, dateOrder: DateOrder): number {
  return timesMs[dateOrder] ?? timesMs.dayFirst ?? timesMs.monthFirst ?? 0;
}

export function isAmbiguousTime({ timesMs: { dayFirst, monthFirst } }: FileTime): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Returns the order that alone makes every one of `times` a date, if there is one. */
export function inferDateOrder(times: readonly FileTime[]): DateOrder | null {
  const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    times.every(({ timesMs }) => timesMs[order] !== null),
  );
  return orders.length === 1 ? (orders[0] ?? null) : null;
}

/** Formats the time as the file's clock showed it, so that it is equal in every time zone. */
export function formatFileTime(time: FileTime, dateOrder: DateOrder): string {
  return lightFormat(
    resolveTimeMs(time, dateOrder),
    time.hasTimeOfDay ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd',
  );
}
