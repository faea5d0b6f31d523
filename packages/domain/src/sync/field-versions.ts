import { z } from 'zod';

import { createTextSchema } from '../common/schemas';

export const revisionSchema = z.int().min(0);

/** Identifies the write that set a field. */
const fieldVersionSchema = z.object({
  revision: revisionSchema,
  /** The latest revision of the record that the writer had received. */
  baseRevision: revisionSchema,
  deviceId: createTextSchema(0, 36),
});
export type FieldVersion = z.infer<typeof fieldVersionSchema>;

/**
 * The version of `id` is that of the record's creation or, in a tombstone, of its deletion. A field
 * without an entry has that version too.
 */
export const fieldVersionsSchema = z
  .object({ id: fieldVersionSchema })
  .catchall(fieldVersionSchema);
export type FieldVersions = z.infer<typeof fieldVersionsSchema>;

/** Creates the version of a write that no device made, or whose device is not recorded. */
export function createServerVersion(revision: number): FieldVersion {
  return { revision, baseRevision: revision, deviceId: 'server' };
}

export function getFieldVersion(fieldVersions: FieldVersions, field: string): FieldVersion {
  return fieldVersions[field] ?? fieldVersions.id;
}

export function setFieldVersions(
  fieldVersions: FieldVersions,
  fields: readonly string[],
  version: FieldVersion,
): FieldVersions {
  const entries = Object.fromEntries(fields.map((field) => [field, version]));
  return { ...fieldVersions, ...entries, id: fieldVersions.id };
}

/** Returns whether the write of `version` was made with knowledge of the write of `other`. */
export function isWrittenAfter(version: FieldVersion, other: FieldVersion): boolean {
  return version.deviceId === other.deviceId
    ? version.revision > other.revision
    : version.baseRevision >= other.revision;
}
