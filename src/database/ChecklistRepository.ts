import type { ChecklistState } from '../domain/checklist/checklist';
import type { UserDatabase } from './userSchema';

export class ChecklistRepository {
  constructor(private readonly database: UserDatabase) {}

  listStates(): Promise<ChecklistState[]> {
    return this.database.selectFrom('checklistState').selectAll().execute();
  }

  /** Resolves to the whole state after `changes`. */
  updateState(itemId: string, changes: Partial<ChecklistState>): Promise<ChecklistState> {
    return this.database
      .insertInto('checklistState')
      .values({ itemId, doneAt: null, notes: '', ...changes })
      .onConflict(conflict => conflict.column('itemId').doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow();
  }
}
