/** The keys that mean each field, in lower case and without separators. */
const SYNONYMS = {
  // Structure
  workouts:
    'workouts days sessions routines weeks mesocycles microcycles plans programs schedule trainings wods',
  steps:
    'steps exercises exerciselist movements moves activities items drills lifts blocks sections segments parts stations intervals main mainset mainworkout sequence entries übungen ejercicios exercices',
  unrepeatedSection: 'warmup cooldown finisher',
  interleaved: 'superset supersets circuit circuits giantset triset',
  phases: 'zones intervalphases ramp',
  groupId: 'group supersetid supersetgroup supersetgroupid circuitid groupid',
  library: 'exerciselibrary',
  templates: 'workouttemplates templates',
  exerciseReference: 'exerciseref',
  templateReference: 'templateref template',
  defaults: 'defaults',
  settings: 'settings config options parameters timer timing',
  id: 'id',
  formatVersion: 'fitnessworkoutsversion',
  // Names
  name: 'name title workoutname routinename sessionname label nombre nom',
  exercise:
    'exercise exercisename exercisetitle exerciseid movement move activity lift drill übung ejercicio exercice',
  customName: 'customname',
  fallbackName: 'focus workout routine session training wod day dayname',
  type: 'type format style kind mode steptype workouttype grouptype',
  // Targets
  reps: 'reps rep repetitions repeticiones wiederholungen repcount reprange repsmin minreps repsperset repsperside numreps numberofreps count',
  plannedReps: 'plannedrepcount',
  duration: 'duration time hold holdtime length dauer duración durée',
  work: 'work worktime workduration on',
  /** A target whose kind follows from its text, from `measure`, or from the exercise. */
  amount:
    'amount value quantity target goal scheme prescription setsreps endconditionvalue durationvalue',
  measure: 'measure endcondition durationtype durationunit timeunit',
  distance: 'distance distancemeters distancem distancekm meters metres',
  sets: 'sets set setcount numsets numberofsets totalsets series sätze',
  rounds:
    'rounds round roundcount numrounds numberofrounds totalrounds repeat repeats repeatcount times cycles iterations numberofiterations loops runden rondas',
  rest: 'rest resttime restduration restperiod restinterval restbetweensets restbetween recovery pause break off descanso repos',
  restAfter: 'restafter restafterexercise restbetweenrounds roundrest',
  restBetweenExercises: 'restbetweenexercises restbetweensteps',
  weight: 'weight load plannedweight resistance gewicht peso poids',
  unit: 'unit units weightunit weightunits',
  bpm: 'bpm metronome metronomebpm',
  /** Changes the work in a way that a step cannot hold, so the preview flags it. */
  unsupported: 'weightpercent percent1rm perside eachside skiplastrest',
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
    'meta metadata notes note description comment comments instructions cues tips tags goals equipment muscles musclegroups glossary author personalrecords bodymeasurements exportsource telemetry laps splits sportsegments devices trainingdays targets reviews overview progression progressionrules athleteprofile alternatives substitutions variations level difficulty date version frequency order maxes trainingmaxes onerepmax 1rm prs modality rpe rir tempo intensity',
};

export type Field = keyof typeof SYNONYMS;
export type FieldUnit = 's' | 'min' | 'ms' | 'kg' | 'lb';

const KEY_PREFIXES = ['', 'target', 'default'];
const TIME_SUFFIXES = {
  s: 's',
  sec: 's',
  secs: 's',
  seconds: 's',
  insec: 's',
  inseconds: 's',
  min: 'min',
  mins: 'min',
  minutes: 'min',
  inminutes: 'min',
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

const UNKNOWN_KEY: KeyMeaning = { field: null, unit: null };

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
  const exactMeaning = MEANINGS_BY_KEY.get(key);
  if (exactMeaning !== undefined) return exactMeaning;
  if (/^x[-_]/i.test(key)) return { field: 'metadata', unit: null };
  return MEANINGS_BY_KEY.get(key.toLowerCase().replace(/[\s_\-.()]/g, '')) ?? UNKNOWN_KEY;
}
