import Papa from 'papaparse';

/** The headers of each column in lower case, without spaces or punctuation. */
const HEADERS = {
  start: 'date starttime datum 日期',
  end: 'endtime',
  workoutDuration: 'duration durationsec workoutduration durée dauer 时长',
  title: 'workoutname title name nomdelentraînement 锻炼名称',
  workoutNote: 'workoutnotes description notesdentraînement workoutnotizen 锻炼备注',
  exercise: 'exercisename exercise exercisetitle nomdelexercice namederübung 运动名称',
  equipment: 'equipment',
  category: 'category',
  setOrder: 'setorder ordredelasérie reihenfolgefestlegen 设置顺序',
  setType: 'settype',
  status: 'status',
  isWarmUp: 'iswarmup',
  superset: 'supersetid',
  weight: 'weight poids gewicht 重量',
  weightKg: 'weightkg weightkgs kg poidskg gewichtkg',
  weightLb: 'weightlb weightlbs weightpounds lbs poidslbs gewichtlbs',
  weightUnit: 'weightunit',
  bodyWeight: 'bodyweight',
  reps: 'reps réps wiederh 次',
  distance: 'distance entfernung 距离',
  distanceKm: 'distancekm km',
  distanceMi: 'distancemiles distancemi mi',
  distanceM: 'distancemeters distancem',
  distanceUnit: 'distanceunit',
  seconds: 'seconds durationseconds durations time secondes sekunden 秒',
  note: 'notes note comment exercisenotes notizen 备注',
  rpe: 'rpe',
  // The app's own export.
  activity: 'activity',
  exerciseId: 'exerciseid',
  exerciseType: 'exercisetype',
  activeSec: 'activeseconds',
  sessionDistanceM: 'sessiondistancemeters',
  score: 'score',
  hrAvg: 'averageheartrate',
  hrMax: 'maximumheartrate',
  hrZoneSec: 'heartratezoneseconds',
};
export type Column = keyof typeof HEADERS;

const COLUMNS_BY_HEADER = new Map(
  Object.entries(HEADERS).flatMap(([column, headers]) =>
    headers.split(' ').map((header) => [header, column as Column]),
  ),
);

/** Columns that only number or classify the rows. */
const REDUNDANT_HEADERS = ['workout', 'setindex', 'kind', 'categories'];

const STRONG_COLUMNS: Column[] = [
  'start',
  'title',
  'workoutDuration',
  'exercise',
  'setOrder',
  'weight',
  'reps',
  'distance',
  'seconds',
];
/** Strong translates its headers, all but "RPE", and keeps their order. */
const TRANSLATED_STRONG_LAYOUTS: Column[][] = [
  [...STRONG_COLUMNS, 'rpe'],
  [...STRONG_COLUMNS, 'note', 'workoutNote', 'rpe'],
];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const HEADER_SEARCH_LENGTH = 4096;

export interface Layout {
  delimiter: string;
  headerLineNumber: number;
  cellCount: number;
  indexes: Partial<Record<Column, number>>;
  /** The header of each column that is not read, by its index. */
  unreadHeaders: Map<number, string>;
}

function mapColumns(headers: string[]): Layout['indexes'] | null {
  const namedColumns = headers.map((header) => COLUMNS_BY_HEADER.get(header));
  const hasRequiredColumns = (['start', 'exercise', 'reps'] as const).every((column) =>
    namedColumns.includes(column),
  );
  const columns = hasRequiredColumns
    ? namedColumns
    : TRANSLATED_STRONG_LAYOUTS.find(
        (layout) =>
          layout.length === headers.length &&
          headers.at(-1) === 'rpe' &&
          namedColumns.every((column, index) => column === undefined || column === layout[index]),
      );
  if (columns === undefined) return null;
  const indexes: Layout['indexes'] = {};
  for (const [index, column] of columns.entries()) if (column) indexes[column] ??= index;
  return indexes;
}

/** Finds the header of a training log among the first lines of `text`. */
export function findLayout(text: string): Layout | null {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', MAX_HEADER_LINE_NUMBER);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const headers = cells.map((cell) =>
        cell
          .normalize()
          .toLowerCase()
          .replace(/[^\p{L}]/gu, ''),
      );
      const indexes = mapColumns(headers);
      if (indexes === null) continue;
      const isUnread = ([index]: [number, string]) =>
        !Object.values(indexes).includes(index) &&
        !REDUNDANT_HEADERS.includes(headers[index] ?? '');
      return {
        delimiter,
        headerLineNumber: lineIndex + 1,
        cellCount: cells.length,
        indexes,
        unreadHeaders: new Map([...cells.entries()].filter(isUnread)),
      };
    }
  }
  return null;
}
