import type { AccessCase } from '../access-case';

export const analysisAccessCases: AccessCase[] = [];
