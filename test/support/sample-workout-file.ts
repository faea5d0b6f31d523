export const SAMPLE_WORKOUT_FILE = `workouts:
  - name: Upper body A
    exercises:
      - { name: Bench Press, sets: 3, reps: 8-10, weight: 60 kg, rest: 2 min, notes: Feet flat }
      - superset:
          - { name: Dumbbell rows, reps: 12, weight: 18 }
          - { name: Push-ups, reps: 15, rest: 60 }
        sets: 2
      - stretch as long as you like
  - name: Lunch Tabata
    type: tabata
    exercises: [burpees, high knees]
`;
