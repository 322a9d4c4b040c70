import path from 'node:path';
import { z } from 'zod';
import { checklistTemplateItemSchema, type ChecklistTemplateItem } from '../../src/domain/checklist/checklist';
import { assertUnique } from './assertUnique';
import { listCellSchema, numberCellSchema, optionalCellSchema, readTable } from './readTable';

const { shape } = checklistTemplateItemSchema;
const rowSchema = checklistTemplateItemSchema
  .pick({ id: true, category: true, instruction: true, reason: true, mistake: true })
  .extend({
    en: shape.titleEn,
    zh: shape.titleZh,
    blocking: z.stringbool(),
    trip_types: listCellSchema.pipe(shape.tripTypes),
    due_offset_days: numberCellSchema.pipe(shape.dueOffsetDays),
    feature: optionalCellSchema.pipe(shape.feature),
  });

export function buildChecklist(contentDirectory: string): ChecklistTemplateItem[] {
  const rows = readTable(path.join(contentDirectory, 'checklist.tsv'), rowSchema);
  assertUnique(rows, 'id', row => [row.id]);
  return rows.map((row, index) => ({
    ...row,
    order: index + 1,
    titleEn: row.en,
    titleZh: row.zh,
    isBlocking: row.blocking,
    tripTypes: row.trip_types,
    dueOffsetDays: row.due_offset_days,
  }));
}
