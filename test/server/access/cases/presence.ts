import type { AccessCase } from '../access-case';

export const presenceAccessCases: AccessCase[] = [];
