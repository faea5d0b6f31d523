import type { AccessCase } from '../access-case';

export const eventsAccessCases: AccessCase[] = [];
