export interface RecordRepository<Fields> {
  /** In the order of creation. */
  listRecords(): Promise<(Fields & { id: string })[]>;
  /** Inserts the record, or updates the one that has `id`. */
  saveRecord(id: string, fields: Fields): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}
