import { z } from 'zod';

/** How one kind of data is stored. To change its shape, append a migration: the version is their count plus one. */
export interface Format<T> {
  schema: z.ZodType<T>;
  migrations: readonly ((older: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export function encode<T>({ migrations }: Format<T>, data: T): string {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Throws on damaged text, and on a later release's, whose unknown fields a write would drop. */
export function decode<T>({ schema, migrations }: Format<T>, text: string): T {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > migrations.length + 1) throw new Error(`Version ${version} is newer than this release.`);
  return schema.parse(migrations.slice(version - 1).reduce((older, migrate) => migrate(older), data));
}
