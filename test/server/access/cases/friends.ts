import type { AccessCase } from '../access-case';

export const friendsAccessCases: AccessCase[] = [];
