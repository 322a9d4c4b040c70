import { makeObservable, observableRef, runInAction } from 'mobx';
import type { z } from 'zod';
import type { RecordRepository } from '../database/RecordRepository';

/** A list that the user edits through one form. `formSchema` validates both the form and each write. */
export class RecordStore<Fields, FormValues> {
  /** In the order of creation. */
  records: readonly (Fields & { id: string })[] = [];

  constructor(
    private readonly repository: RecordRepository<Fields>,
    readonly formSchema: z.ZodType<Fields, FormValues>,
  ) {
    makeObservable(this, { records: observableRef });
  }

  findRecord(id: string | undefined): (Fields & { id: string }) | undefined {
    return this.records.find(record => record.id === id);
  }

  async loadRecords(): Promise<void> {
    const records = await this.repository.listRecords();
    runInAction(() => (this.records = records));
  }

  async saveRecord(id: string, values: FormValues): Promise<void> {
    const fields = this.formSchema.parse(values);
    await this.repository.saveRecord(id, fields);
    const savedRecord = { ...fields, id };
    runInAction(() => {
      this.records = this.findRecord(id)
        ? this.records.map(record => (record.id === id ? savedRecord : record))
        : [...this.records, savedRecord];
    });
  }

  async deleteRecord(id: string): Promise<void> {
    await this.repository.deleteRecord(id);
    runInAction(() => (this.records = this.records.filter(record => record.id !== id)));
  }
}
