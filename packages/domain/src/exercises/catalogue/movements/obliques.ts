import { defineMovement } from '../define-movement';

export const OBLIQUE_EXERCISES = [
  ...defineMovement({
    id: 'russian-twist',
    poseModelKey: 'russian-twist',
    cameraFraming: 'floor',
    names: ['russian twist'],
    impliedWords: 'seated dumbbell kettlebell plate',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs'],
    defaultBpm: 80,
    beatsPerRep: 1,
    instructions: [
      'Turn your chest and hands to one side.',
      'Turn to the other side. Each side is one rep.',
    ],
    exercises: [
      {
        id: 'russian-twist',
        name: 'Russian twist',
        equipment: 'none',
        setup: 'Sit and lean back with your knees bent.',
      },
    ],
  }),
  ...defineMovement({
    id: 'cable-twist',
    poseModelKey: null,
    cameraFraming: 'standing',
    names: ['twist', 'woodchop'],
    impliedWords: 'standing',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs', 'shoulders'],
    beatsPerRep: 3,
    instructions: ['Turn your chest away from the weight.', 'Return slowly. Switch sides halfway.'],
    exercises: [
      {
        id: 'cable-twist',
        name: 'Cable twist',
        equipment: 'cable',
        setup: 'Stand side-on to the pulley with the handle in both hands.',
        aliases: ['woodchop'],
      },
      {
        id: 'torso-rotation',
        name: 'Torso rotation',
        equipment: 'machine',
        variant: 'torso',
        setup: 'Sit with your chest against the pads and your legs held.',
        aliases: ['rotary torso'],
        secondaryMuscles: ['abs'],
      },
    ],
  }),
  ...defineMovement({
    id: 'side-bend',
    poseModelKey: null,
    cameraFraming: 'standing',
    names: ['side bend'],
    impliedWords: 'standing',
    primaryMuscles: ['obliques'],
    secondaryMuscles: ['abs'],
    beatsPerRep: 3,
    instructions: [
      'Bend sideways towards the weight.',
      'Pull yourself upright. Switch sides halfway.',
    ],
    exercises: [
      {
        id: 'side-bend',
        name: 'Side bend',
        equipment: 'dumbbell',
        setup: 'Stand tall with a dumbbell in one hand.',
      },
    ],
  }),
];
