export const OUTDOOR_MIGRATION = `SELECT 1;`;
