import type { AllergenId } from '../domain/allergens/allergen';
import type { Trip } from '../domain/trip/trip';
import type { UserDatabase } from './userSchema';

export class TripRepository {
  constructor(private readonly database: UserDatabase) {}

  async readTrip(): Promise<Trip | null> {
    const row = await this.database.selectFrom('trip').selectAll().executeTakeFirst();
    if (!row) {
      return null;
    }
    const { id, createdAt, ...trip } = row;
    return { ...trip, allergenIds: JSON.parse(trip.allergenIds) as AllergenId[] };
  }

  async createTrip(trip: Trip, createdAt: number): Promise<void> {
    await this.database
      .replaceInto('trip')
      .values({ ...trip, id: 1, createdAt, allergenIds: JSON.stringify(trip.allergenIds) })
      .execute();
  }

  async updateTrip(changes: Partial<Trip>): Promise<void> {
    await this.database
      .updateTable('trip')
      .set({ ...changes, allergenIds: changes.allergenIds && JSON.stringify(changes.allergenIds) })
      .execute();
  }
}
