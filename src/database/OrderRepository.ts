import { sql } from 'kysely';
import { MAX_QUANTITY, type OrderLine } from '../domain/order/orderLine';
import type { UserDatabase, UserSchema } from './userSchema';

export class OrderRepository {
  constructor(private readonly database: UserDatabase) {}

  async listLines(): Promise<OrderLine[]> {
    const rows = await this.database
      .selectFrom('orderLine')
      .selectAll()
      .orderBy(sql`rowid`)
      .execute();
    return rows.map(parseRow);
  }

  /** Adds `difference` in SQL, so quick taps all count. Resolves to the new quantity; at 0 the row is deleted. */
  changeQuantity(line: OrderLine, difference: number): Promise<number> {
    return this.database.transaction().execute(async transaction => {
      const { quantity } = await transaction
        .insertInto('orderLine')
        .values({
          ...line,
          ingredientIds: JSON.stringify(line.ingredientIds),
          price: JSON.stringify(line.price),
          quantity: difference,
        })
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet({ quantity: sql`min(quantity + ${difference}, ${MAX_QUANTITY})` }),
        )
        .returning('quantity')
        .executeTakeFirstOrThrow();
      await transaction.deleteFrom('orderLine').where('quantity', '<=', 0).execute();
      return quantity;
    });
  }

  async deleteLines(): Promise<void> {
    await this.database.deleteFrom('orderLine').execute();
  }
}

function parseRow(row: UserSchema['orderLine']): OrderLine {
  return {
    ...row,
    ingredientIds: JSON.parse(row.ingredientIds) as OrderLine['ingredientIds'],
    price: JSON.parse(row.price) as OrderLine['price'],
  };
}
