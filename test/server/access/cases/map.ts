import type { AccessCase } from '../access-case';

export const mapAccessCases: AccessCase[] = [];
