import { z } from 'zod';
import { dictionarySchema } from '../menu/dictionary';

/** Raised when `contentTablesSchema` changes in a way that an older app cannot read. */
export const CONTENT_FORMAT_VERSION = 1;

const contentTablesSchema = z.object({
  ...dictionarySchema.shape,
});

export const contentManifestSchema = z.object({
  formatVersion: z.int().positive(),
  version: z.int().positive(),
  /** The UTF-8 size of the pack file. */
  byteCount: z.int().positive(),
});

export const contentPackSchema = z.object({
  formatVersion: z.literal(CONTENT_FORMAT_VERSION),
  version: z.int().positive(),
  tables: contentTablesSchema,
});

export type ContentTables = z.infer<typeof contentTablesSchema>;
export type ContentManifest = z.infer<typeof contentManifestSchema>;
export type ContentPack = z.infer<typeof contentPackSchema>;
