import { defineMovement } from '../define-movement';

export const OLYMPIC_LIFT_EXERCISES = [
  ...defineMovement({
    id: 'clean',
    poseModelKey: null,
    cameraFraming: 'standing',
    names: ['clean'],
    primaryMuscles: ['glutes', 'quads', 'traps'],
    secondaryMuscles: ['hamstrings', 'lower-back', 'shoulders'],
    beatsPerRep: 4,
    instructions: [
      'Extend your hips fast and pull yourself under the bar.',
      'Catch it on your shoulders with your elbows high, and stand.',
    ],
    exercises: [
      {
        id: 'clean',
        name: 'Clean',
        equipment: 'barbell',
        setup: 'Grip the bar on the floor just outside your legs. You catch it in a full squat.',
        aliases: ['squat clean'],
      },
      {
        id: 'power-clean',
        name: 'Power clean',
        equipment: 'barbell',
        variant: 'power',
        setup: 'Grip the bar on the floor just outside your legs. You catch it in a quarter squat.',
      },
      {
        id: 'hang-clean',
        name: 'Hang clean',
        equipment: 'barbell',
        variant: 'hang',
        setup: 'Hold the bar just above your knees.',
      },
    ],
  }),
  ...defineMovement({
    id: 'snatch',
    poseModelKey: null,
    cameraFraming: 'overhead',
    names: ['snatch'],
    primaryMuscles: ['glutes', 'quads', 'shoulders'],
    secondaryMuscles: ['hamstrings', 'lower-back', 'traps'],
    beatsPerRep: 4,
    instructions: [
      'Extend your hips fast and pull yourself under the weight.',
      'Catch it overhead with locked elbows, and stand.',
    ],
    exercises: [
      {
        id: 'snatch',
        name: 'Snatch',
        equipment: 'barbell',
        setup: 'Take a wide grip on the bar on the floor. You catch it in a full squat.',
      },
      {
        id: 'power-snatch',
        name: 'Power snatch',
        equipment: 'barbell',
        variant: 'power',
        setup: 'Take a wide grip on the bar on the floor. You catch it in a quarter squat.',
      },
      {
        id: 'kettlebell-snatch',
        name: 'Kettlebell snatch',
        equipment: 'kettlebell',
        setup: 'Swing the bell between your legs with one hand. Switch hands halfway.',
      },
    ],
  }),
  ...defineMovement({
    id: 'clean-and-jerk',
    poseModelKey: null,
    cameraFraming: 'overhead',
    names: ['clean and jerk'],
    primaryMuscles: ['glutes', 'quads', 'shoulders'],
    secondaryMuscles: ['hamstrings', 'traps', 'triceps'],
    beatsPerRep: 4,
    instructions: [
      'Dip, then drive it overhead and lock your elbows.',
      'Stand tall before you lower it.',
    ],
    exercises: [
      {
        id: 'clean-and-jerk',
        name: 'Clean and jerk',
        equipment: 'barbell',
        setup: 'Pull the bar from the floor to your shoulders.',
      },
    ],
  }),
  ...defineMovement({
    id: 'thruster',
    poseModelKey: 'thruster',
    cameraFraming: 'overhead',
    names: ['thruster'],
    primaryMuscles: ['quads', 'shoulders', 'glutes'],
    secondaryMuscles: ['triceps', 'abs'],
    beatsPerRep: 3,
    instructions: [
      'Squat until your thighs are level.',
      'Stand up fast and press overhead in one movement.',
    ],
    exercises: [
      {
        id: 'thruster',
        name: 'Thruster',
        equipment: 'barbell',
        setup: 'Rest the bar on the front of your shoulders.',
      },
      {
        id: 'dumbbell-thruster',
        name: 'Dumbbell thruster',
        equipment: 'dumbbell',
        setup: 'Hold the dumbbells at your shoulders.',
      },
    ],
  }),
];
