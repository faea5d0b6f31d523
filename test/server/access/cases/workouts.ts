import type { AccessCase } from '../access-case';

export const workoutsAccessCases: AccessCase[] = [];
