import path from 'node:path';
import { z } from 'zod';
import { visaRuleSchema, type VisaRule } from '../../src/domain/trip/visaRule';
import { listCellSchema, numberCellSchema, optionalCellSchema, readTable } from './readTable';

const { shape } = visaRuleSchema;
const rowSchema = z.object({
  kind: shape.kind,
  days: numberCellSchema.pipe(shape.dayCount),
  valid_until: optionalCellSchema.pipe(shape.validUntil),
  checked_on: shape.checkedOn,
  countries: listCellSchema.pipe(shape.countryCodes),
});

export function buildVisaRules(contentDirectory: string): VisaRule[] {
  return readTable(path.join(contentDirectory, 'visa-rules.tsv'), rowSchema).map(row => ({
    kind: row.kind,
    dayCount: row.days,
    validUntil: row.valid_until,
    checkedOn: row.checked_on,
    countryCodes: row.countries,
  }));
}
