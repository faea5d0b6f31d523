import type { AccessCase } from '../access-case';

export const tilesAccessCases: AccessCase[] = [];
