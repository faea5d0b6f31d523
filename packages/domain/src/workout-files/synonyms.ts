import { memoizeByText } from './memoize';

/** The keys that mean each field, in lower case and without separators. */
const SYNONYMS = {
  // Structure
  workouts:
    'workouts days sessions routines weeks mesocycles microcycles plans programs schedule trainings wods split',
  steps:
    'steps exercises exerciselist movements moves activities items drills lifts blocks sections segments parts slots groups stations intervals main mainset mainworkout sequence entries workoutsteps übungen ejercicios exercices exercicios esercizi',
  setList: 'zones intervalphases ramp setdetails setlist workingsets worksets',
  /** Holds a workout, its exercises or its name. */
  wrapper: 'workout routine session training wod program plan cycle',
  superset: 'superset supersets circuit circuits giantset triset issuperset',
  groupId: 'group supersetid supersetgroup supersetgroupid circuitid groupid',
  partner: 'supersetwith supersetpartner pairedwith pairwith alternatewith',
  warmUp: 'warmup warmups iswarmup warmupsets',
  format: 'tabata amrap isamrap emom pyramid',
  library: 'exerciselibrary',
  templates: 'workouttemplates templates',
  reference: 'exerciseref templateref template',
  defaults: 'defaults',
  settings: 'settings config options parameters params timer timing',
  // Names
  name: 'name title workoutname routinename sessionname blockname label customname nombre nom nome',
  exercise:
    'exercise exercisename exercisetitle exerciseid movement move activity lift mainlift drill pose übung ejercicio exercice',
  /** Completes an exercise's name if the catalogue has that variant, and is otherwise a note. */
  variant: 'equipment variant variation grip',
  label: 'focus day dayname weekday dayofweek week',
  type: 'type format style kind mode sport steptype settype workouttype grouptype blocktype',
  // Targets
  reps: 'reps rep repetitions répétitions repeticiones wiederholungen repcount plannedrepcount reprange repsrange repscheme repstarget repsmin repmin minreps repsperset numreps numberofreps count',
  repsPerSide: 'repsperside repseachside repsperleg repsperarm',
  duration: 'duration time hold holdtime length dauer duración durée',
  work: 'work worktime workduration on ontime onduration exercisetime exerciseduration interval',
  /** A target whose kind follows from its text, from `unit` or `type`, or from the exercise. */
  amount:
    'amount value quantity target goal scheme prescription volume setsreps setsxreps endconditionvalue durationvalue',
  distance:
    'distance distancemeters distancem distancekm distancemiles meters metres km miles calories',
  sets: 'sets set setcount numsets numberofsets totalsets series séries sätze',
  rounds:
    'rounds round roundcount numrounds numberofrounds totalrounds repeat repeats repeatcount times cycles iterations numberofiterations loops runden rondas',
  perSide: 'perside eachside isperside bothsides sides',
  rest: 'rest resttime restduration restperiod restinterval restbetweensets restbetween restday recovery recover pause break off offtime offduration descanso repos',
  restAfter: 'restafter restafterexercise restbetweenrounds restafterround roundrest',
  restBetweenExercises: 'restbetweenexercises restbetweensteps',
  weight: 'weight weights load plannedweight resistance assistance gewicht peso poids',
  unit: 'unit units weightunit weightunits loadunit measure endcondition durationtype durationunit timeunit',
  bpm: 'bpm metronome metronomebpm',
  // Formats
  timeCap: 'timecap cap amrapcap timelimit',
  every: 'every',
  startReps: 'startreps start from',
  peakReps: 'peak peakreps to top',
  repIncrement: 'stepsize step increment repincrement',
  levelScale: 'levelscale',
  // Text that becomes an exercise's note, and describes anything else
  note: 'notes note description desc comment comments instructions cue cues tip tips detail details',
  /** Becomes a note together with its key. */
  remark:
    'rpe rir tempo intensity effort pace power zone cadence heartrate hr percent percentage percent1rm percentage1rm weightpercent progression progress alternative alternatives substitutions variations',
  metadata:
    'meta metadata tags goals muscle muscles musclegroup musclegroups primarymuscles secondarymuscles category glossary author coach athlete source license personalrecords bodymeasurements bodyweight bodyweightkg exportsource telemetry laps splits sportsegments devices trainingdays daysperweek sessionsperweek durationweeks targets reviews overview summary progressionrules athleteprofile profile level difficulty frequency order index setnumber phase prs ispr modality status completed location image video icon color vars variables sessionlength totalduration estimatedduration estimatedtime',
};

export type Field = keyof typeof SYNONYMS;

/** Identifiers, dates, addresses, and tables of an athlete's maxima, paces and zones. */
const METADATA_KEY_PATTERN =
  /^x[-_]|(^|[ _-])(id|uuid|slug|at|date|timestamp|version|url|link|maxes|1rms?|paces|heart_rates|(training|rep)_max)$/i;
const TIME_FIELD_PATTERN = /^(duration|work|rest\w*|timeCap|metadata)$/;
const UNITS_BY_SUFFIX = [
  { pattern: /(in)?sec(ond)?s?$/, unit: 's', defaultField: 'duration' },
  { pattern: /(in)?min(ute)?s?$/, unit: 'min', defaultField: 'duration' },
  { pattern: /ms$/, unit: 'ms', defaultField: 'duration' },
  { pattern: /(in)?kgs?$/, unit: 'kg', defaultField: 'weight' },
  { pattern: /(in)?lbs?$/, unit: 'lb', defaultField: 'weight' },
] as const;

const FIELDS_BY_KEY = new Map(
  Object.entries(SYNONYMS).flatMap(([field, keys]) =>
    keys.split(' ').map((key) => [key, field as Field] as const),
  ),
);

export interface KeyMeaning {
  field: Field | null;
  /** The unit in a key such as `rest_sec` or `weightKg`. */
  unit: string | null;
}

/** Looks `key` up, ignoring case, separators and a prefix such as `target_`. */
export const resolveKey = memoizeByText((key): KeyMeaning => {
  const fullKey = key
    .replace(/_s$/i, 'sec')
    .toLowerCase()
    .replace(/[\s_\-.()]/g, '');
  const stem = fullKey.replace(/^(target|default)/, '');
  const field = FIELDS_BY_KEY.get(fullKey) ?? FIELDS_BY_KEY.get(stem);
  if (field !== undefined) return { field, unit: null };
  for (const { pattern, unit, defaultField } of UNITS_BY_SUFFIX) {
    if (!pattern.test(stem)) continue;
    // A unit alone is a key too, as in `seconds: 30`, `targetSec: 30` and `kg: 20`.
    const base = stem.replace(pattern, '');
    const baseField = base === '' ? defaultField : FIELDS_BY_KEY.get(base);
    const fieldPattern = defaultField === 'weight' ? /^weight$/ : TIME_FIELD_PATTERN;
    if (baseField && fieldPattern.test(baseField)) return { field: baseField, unit };
  }
  const isMetadata = METADATA_KEY_PATTERN.test(key.replace(/([a-z])([A-Z])/g, '$1_$2'));
  return { field: isMetadata ? 'metadata' : null, unit: null };
});
