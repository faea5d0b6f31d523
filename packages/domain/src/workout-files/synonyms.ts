/** The keys that mean each field, in lower case and without separators. */
const SYNONYMS = {
  // Structure
  workouts:
    'workouts days sessions routines weeks mesocycles microcycles plans programs schedule trainings wods',
  steps:
    'steps exercises exerciselist movements moves activities items drills lifts blocks sections segments parts stations intervals main mainset mainworkout sequence entries',
  bookend: 'warmup cooldown finisher',
  interleaved: 'superset supersets circuit circuits giantset triset',
  phases: 'zones intervalphases ramp',
  groupId: 'group supersetid supersetgroup supersetgroupid circuitid groupid',
  library: 'exerciselibrary',
  templates: 'workouttemplates templates',
  exerciseReference: 'exerciseref',
  templateReference: 'templateref template',
  id: 'id',
  formatVersion: 'fitnessworkoutsversion',
  // Names
  name: 'name title workoutname routinename sessionname label',
  exercise: 'exercise exercisename exercisetitle exerciseid movement move activity lift drill',
  customName: 'customname',
  fallbackName: 'focus workout routine session day',
  type: 'type format style kind mode steptype workouttype grouptype',
  // Targets
  reps: 'reps rep repetitions repeticiones wiederholungen repcount reprange repsmin minreps repsperset repsperside count',
  plannedReps: 'plannedrepcount',
  duration: 'duration time hold holdtime length',
  work: 'work worktime workduration',
  distance: 'distance distancemeters distancem distancekm meters metres',
  sets: 'sets set setcount numsets numberofsets series sätze',
  rounds: 'rounds round roundcount numrounds repeat repeats times cycles iterations loops',
  rest: 'rest resttime restduration restperiod restinterval restbetweensets restbetween recovery pause break',
  restAfter: 'restafter restafterexercise restbetweenrounds roundrest',
  restBetweenExercises: 'restbetweenexercises restbetweensteps',
  weight: 'weight load plannedweight resistance gewicht',
  unit: 'unit units weightunit weightunits',
  bpm: 'bpm metronome metronomebpm',
  // Formats
  tabata: 'tabata',
  amrap: 'amrap',
  pyramid: 'pyramid',
  timeCap: 'timecap cap amrapcap timelimit',
  startReps: 'start startreps from',
  peakReps: 'peak peakreps to top',
  repIncrement: 'step stepsize increment repincrement',
  levelScale: 'levelscale',
  // Descriptive content, which is never a step
  metadata:
    'meta metadata notes note description comment comments instructions cues tips tags goals equipment muscles musclegroups glossary author personalrecords bodymeasurements exportsource telemetry laps splits sportsegments devices trainingdays target targets modality rpe rir tempo intensity',
};

export type Field = keyof typeof SYNONYMS;
export type FieldUnit = 's' | 'min' | 'ms' | 'kg' | 'lb';

const KEY_PREFIXES = ['', 'target', 'default'];
const TIME_SUFFIXES = {
  s: 's',
  sec: 's',
  secs: 's',
  seconds: 's',
  inseconds: 's',
  min: 'min',
  mins: 'min',
  minutes: 'min',
  ms: 'ms',
} as const;
const WEIGHT_SUFFIXES = { kg: 'kg', kgs: 'kg', lb: 'lb', lbs: 'lb' } as const;

const UNIT_SUFFIXES_BY_FIELD: Partial<Record<Field, Record<string, FieldUnit>>> = {
  duration: TIME_SUFFIXES,
  work: TIME_SUFFIXES,
  rest: TIME_SUFFIXES,
  restAfter: TIME_SUFFIXES,
  restBetweenExercises: TIME_SUFFIXES,
  timeCap: TIME_SUFFIXES,
  weight: WEIGHT_SUFFIXES,
};

interface KeyMeaning {
  field: Field | null;
  unit: FieldUnit | null;
}

function buildKeyTable(): Map<string, KeyMeaning> {
  const meaningsByKey = new Map<string, KeyMeaning>();
  function addKey(key: string, meaning: KeyMeaning): void {
    for (const prefix of KEY_PREFIXES) meaningsByKey.set(prefix + key, meaning);
  }
  // A unit alone is a key too, as in `seconds: 30`, `targetSec: 30` and `kg: 20`.
  for (const [key, unit] of Object.entries(TIME_SUFFIXES)) addKey(key, { field: 'duration', unit });
  for (const [key, unit] of Object.entries(WEIGHT_SUFFIXES)) addKey(key, { field: 'weight', unit });
  for (const [field, keys] of Object.entries(SYNONYMS) as [Field, string][]) {
    for (const key of keys.split(' ')) {
      addKey(key, { field, unit: null });
      for (const [suffix, unit] of Object.entries(UNIT_SUFFIXES_BY_FIELD[field] ?? {}))
        addKey(key + suffix, { field, unit });
    }
  }
  return meaningsByKey;
}

const MEANINGS_BY_KEY = buildKeyTable();

/** Looks `key` up, ignoring case and separators. An `x-` key holds anchors by convention. */
export function resolveKey(key: string): KeyMeaning {
  if (/^x[-_]/i.test(key)) return { field: 'metadata', unit: null };
  return (
    MEANINGS_BY_KEY.get(key.toLowerCase().replace(/[\s_\-.()]/g, '')) ?? { field: null, unit: null }
  );
}
