import type { AccessCase } from '../access-case';

export const competitionsAccessCases: AccessCase[] = [];
