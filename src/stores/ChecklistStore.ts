import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { ChecklistRepository } from '../database/ChecklistRepository';
import { checklistNotesSchema, type ChecklistItem, type ChecklistState } from '../domain/checklist/checklist';
import { generateChecklist } from '../domain/checklist/generateChecklist';
import { getChecklistProgress, type ChecklistProgress } from '../domain/checklist/getChecklistProgress';
import type { Clock } from '../services/Clock';
import type { ContentStore } from './ContentStore';
import type { TripStore } from './TripStore';

export class ChecklistStore {
  /** Includes items that the trip type hides. Observed by key, so a tick re-renders one row. */
  private readonly statesByItemId = observable.map<string, ChecklistState>([], { deep: false });

  constructor(
    private readonly repository: ChecklistRepository,
    private readonly contentStore: ContentStore,
    private readonly tripStore: TripStore,
    private readonly clock: Clock,
  ) {
    makeObservable(this, { items: computed, progress: computed });
  }

  get items(): ChecklistItem[] {
    return generateChecklist(this.contentStore.guide.checklistItems, this.tripStore.trip);
  }

  get progress(): ChecklistProgress {
    return getChecklistProgress(this.items, itemId => this.isDone(itemId));
  }

  isDone(itemId: string): boolean {
    return typeof this.statesByItemId.get(itemId)?.doneAt === 'number';
  }

  getNotes(itemId: string): string {
    return this.statesByItemId.get(itemId)?.notes ?? '';
  }

  async loadStates(): Promise<void> {
    const states = await this.repository.listStates();
    runInAction(() => this.statesByItemId.replace(states.map(state => [state.itemId, state])));
  }

  setDone(itemId: string, isDone: boolean): Promise<void> {
    return this.updateState(itemId, { doneAt: isDone ? this.clock.getTimestamp() : null });
  }

  async saveNotes(itemId: string, notes: string): Promise<void> {
    await this.updateState(itemId, checklistNotesSchema.parse({ notes }));
  }

  private async updateState(itemId: string, changes: Partial<ChecklistState>): Promise<void> {
    const state = await this.repository.updateState(itemId, changes);
    runInAction(() => this.statesByItemId.set(itemId, state));
  }
}
