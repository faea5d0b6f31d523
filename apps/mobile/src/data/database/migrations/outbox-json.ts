/** `changed_fields` becomes a JSON array, because the key of an entry can contain a comma. */
export const OUTBOX_JSON_MIGRATION = `
  UPDATE outbox SET changed_fields = '["' || replace(changed_fields, ',', '","') || '"]';
`;
