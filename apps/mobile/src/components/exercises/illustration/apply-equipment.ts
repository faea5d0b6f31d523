import type { Equipment } from '@fitness/domain/exercises';

import type { FigureAnimation, HeldEquipment, Support } from './animation';

const CABLE_RADII: Partial<Record<Equipment, number>> = { cable: 0.7, band: 1.1, machine: 1.4 };
const REPLACEABLE_EQUIPMENT: readonly (HeldEquipment | undefined)[] = [
  undefined,
  'dumbbell',
  'dumbbells',
  'barbell',
];

function selectHeldEquipment(
  { view, equipment: drawnEquipment }: FigureAnimation,
  equipment: Equipment,
): HeldEquipment | undefined {
  const isFrontView = view === 'front';
  const isDumbbellDrawn = drawnEquipment === 'dumbbell' || drawnEquipment === 'dumbbells';
  const defaultDumbbells = isFrontView ? 'dumbbells' : 'dumbbell';
  const heldEquipment: Partial<Record<Equipment, HeldEquipment>> = {
    dumbbell: isDumbbellDrawn ? drawnEquipment : defaultDumbbells,
    kettlebell: isFrontView ? 'kettlebells' : 'kettlebell',
    barbell: 'barbell',
    'smith-machine': 'barbell',
    plate: 'plate',
  };
  return heldEquipment[equipment];
}

function listEquipmentSupports({ scenery = [] }: FigureAnimation, equipment: Equipment): Support[] {
  if (equipment === 'smith-machine') return ['barbell-rails'];
  // An animation with scenery draws its own machine.
  return (equipment === 'cable' || equipment === 'machine') && scenery.length === 0
    ? ['weight-stack']
    : [];
}

/** Returns `animation` with `equipment`, so that the exercises of a movement can share it. */
export function applyEquipment(animation: FigureAnimation, equipment: Equipment): FigureAnimation {
  const supports = [...(animation.supports ?? []), ...listEquipmentSupports(animation, equipment)];
  const cableRadius = animation.cableRadius ?? CABLE_RADII[equipment];
  return {
    ...animation,
    supports,
    cableRadius,
    cableOrigins: cableRadius === undefined ? undefined : animation.cableOrigins,
    equipment: REPLACEABLE_EQUIPMENT.includes(animation.equipment)
      ? selectHeldEquipment(animation, equipment)
      : animation.equipment,
  };
}
