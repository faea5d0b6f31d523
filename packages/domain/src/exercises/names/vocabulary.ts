import type { Equipment } from '../equipment';

/**
 * Each key is one term, or several separated by spaces, and replaces each of its comma-separated
 * phrases. A phrase is in the singular, and also matches when it is written as one word.
 */
export const PHRASES_BY_TERMS: Record<string, string> = {
  // Equipment
  dumbbell: 'db, dumbell, dumbel, dumb bell',
  barbell: 'bb, bar bell, olympic bar',
  kettlebell: 'kb, kettle bell',
  ez: 'ez bar, ez curl bar, ez barbell, curl bar, sz bar',
  smith: 'smith machine',
  machine:
    'plate loaded, pin loaded, machine plate, hammer strength, selectorized, selectorised, lever, leverage',
  band: 'banded, resistance band',
  cable: 'pulley, cable machine',
  bodyweight: 'bw, body weight, unweighted',
  trapbar: 'trap bar, hex bar',
  tbar: 't bar',
  parallelbar: 'parallel bar, captain chair, dip bar, dip station',
  attachment: 'straight bar, v bar, v grip, bar grip, handle',
  // Abbreviations
  'romanian deadlift': 'rdl',
  'stiffleg deadlift': 'sldl, straight leg deadlift, straight legged deadlift',
  'overhead press': 'ohp',
  'bulgarian split squat': 'bss, rfess',
  'bench press': 'bp',
  'close bench press': 'cgbp',
  'bent over row': 'bor',
  'bent over': 'bentover',
  'kettlebell swing': 'kbs',
  overhead: 'oh, over head',
  extension: 'ext',
  incline: 'inc, inclined',
  decline: 'declined',
  alternating: 'alt, alternate, alternated',
  // Variants
  singlearm: 'single arm, one arm, 1 arm, one armed, one hand, single hand, sa',
  singleleg: 'single leg, one leg, 1 leg, one legged, single legged',
  straightarm: 'straight arm, stiff arm',
  stiffleg: 'stiff leg, stiff legged',
  isolateral: 'iso lateral, iso',
  crossbody: 'cross body',
  close: 'narrow',
  underhand: 'supinated, under hand',
  'underhand pulldown': 'reverse grip pulldown, reverse grip lat pulldown',
  overhand: 'pronated',
  pause: 'paused',
  // Movements and muscles
  pushup: 'push up, press up',
  pullup: 'pull up',
  'underhand pullup': 'chin up, chin',
  situp: 'sit up',
  stepup: 'step up',
  muscleup: 'muscle up',
  curlup: 'curl up',
  vup: 'v up',
  pulldown: 'pull down',
  pushdown: 'push down, press down',
  pullover: 'pull over',
  kickback: 'kick back',
  crossover: 'cross over',
  deadlift: 'dl, dead lift',
  skullcrusher: 'skull crusher',
  hyperextension: 'hyper extension',
  woodchop: 'wood chop, wood chopper',
  rollout: 'roll out',
  fly: 'flye',
  abduction: 'abductor',
  adduction: 'adductor',
  pallof: 'palloff, paloff',
  deck: 'dec',
  calf: 'calve',
  ab: 'abdominal',
  delt: 'deltoid',
  hamstring: 'ham',
  bicep: 'bi',
  tricep: 'tri',
  and: '&, +',
  // Words that never distinguish two exercises
  '': 'the, a, on, with, w /, exercise, grip, regular, normal, left, right, left / right, each side, per side, / side, each leg, per leg, / leg, each arm, per arm, / arm',
};

/** Any one of these terms states the equipment. */
export const TERMS_BY_EQUIPMENT: Partial<Record<Equipment, readonly string[]>> = {
  dumbbell: ['dumbbell'],
  barbell: ['barbell', 'ez'],
  kettlebell: ['kettlebell'],
  plate: ['plate'],
  cable: ['cable', 'rope'],
  machine: ['machine'],
  'smith-machine': ['smith'],
  band: ['band'],
};

/** Terms that a name can add for the equipment, but that do not state it. */
export const IMPLIED_TERMS_BY_EQUIPMENT: Partial<Record<Equipment, readonly string[]>> = {
  cable: ['attachment', 'bar'],
  'pull-up-bar': ['bar'],
  'dip-bars': ['parallelbar'],
  rope: ['rope'],
};
