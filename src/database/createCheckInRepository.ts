import type { CheckIn } from '../domain/journey/checkIn';
import { createTableRepository } from './createTableRepository';
import type { RecordRepository } from './RecordRepository';
import type { UserDatabase } from './userSchema';

export function createCheckInRepository(database: UserDatabase): RecordRepository<Omit<CheckIn, 'id'>> {
  const table = createTableRepository(database, 'checkIn');
  return {
    listRecords: async () =>
      (await table.listRecords()).map(row => ({ ...row, photoFileNames: JSON.parse(row.photoFileNames) as string[] })),
    saveRecord: (id, fields) =>
      table.saveRecord(id, { ...fields, photoFileNames: JSON.stringify(fields.photoFileNames) }),
    deleteRecord: id => table.deleteRecord(id),
  };
}
