import type { TestProject } from 'vitest/node';

import { createMigratedDatabase } from './throwaway-database';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates this run's template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
