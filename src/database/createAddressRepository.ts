import type { Address } from '../domain/addresses/address';
import { createTableRepository } from './createTableRepository';
import type { RecordRepository } from './RecordRepository';
import type { UserDatabase } from './userSchema';

const NO_COORDINATES = { lat: null, lng: null, coordinateSystem: null };

export function createAddressRepository(database: UserDatabase): RecordRepository<Omit<Address, 'id'>> {
  const table = createTableRepository(database, 'address');
  return {
    listRecords: async () =>
      (await table.listRecords()).map(({ lat, lng, coordinateSystem, ...fields }) => ({
        ...fields,
        coordinates: lat === null || lng === null || coordinateSystem === null ? null : { lat, lng, coordinateSystem },
      })),
    saveRecord: (id, { coordinates, ...fields }) =>
      table.saveRecord(id, { ...fields, ...(coordinates ?? NO_COORDINATES) }),
    deleteRecord: id => table.deleteRecord(id),
  };
}
