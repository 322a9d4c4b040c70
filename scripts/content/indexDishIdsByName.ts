import type { Dish } from '../../src/domain/menu/dictionary';

/** Maps each name and alias to the ID of its dish. */
export function indexDishIdsByName(dishes: readonly Pick<Dish, 'id' | 'zh' | 'aliases'>[]): Map<string, string> {
  return new Map(dishes.flatMap(({ id, zh, aliases }) => [zh, ...aliases].map(name => [name, id])));
}
