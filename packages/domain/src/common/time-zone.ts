import { createTextSchema } from './schemas';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = createTextSchema(1, 64).refine(
  isTimeZone,
  'must be an IANA time zone',
);
