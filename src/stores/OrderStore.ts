import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { OrderRepository } from '../database/OrderRepository';
import { getOrderTotal, type OrderTotal } from '../domain/order/getOrderTotal';
import type { OrderLine } from '../domain/order/orderLine';

export class OrderStore {
  private readonly linesById = observable.map<string, OrderLine>([], { deep: false });

  constructor(private readonly repository: OrderRepository) {
    makeObservable(this, { lines: computed, total: computed });
  }

  get lines(): OrderLine[] {
    return [...this.linesById.values()];
  }

  get total(): OrderTotal {
    return getOrderTotal(this.lines);
  }

  /** Counts every size of the dish. It is computed per dish, so a tap re-renders one row of a menu. */
  getQuantity(normalizedName: string): number {
    return computed(
      () => getOrderTotal(this.lines.filter(line => line.normalizedName === normalizedName)).dishCount,
    ).get();
  }

  async loadLines(): Promise<void> {
    const lines = await this.repository.listLines();
    runInAction(() => this.linesById.replace(lines.map(line => [line.id, line])));
  }

  async changeQuantity(line: OrderLine, difference: 1 | -1): Promise<void> {
    const quantity = await this.repository.changeQuantity(line, difference);
    runInAction(() => {
      if (quantity > 0) {
        this.linesById.set(line.id, { ...(this.linesById.get(line.id) ?? line), quantity });
      } else {
        this.linesById.delete(line.id);
      }
    });
  }

  async clearOrder(): Promise<void> {
    await this.repository.deleteLines();
    runInAction(() => this.linesById.clear());
  }
}
