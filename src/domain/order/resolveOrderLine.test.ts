import { resolveOrderLine } from './resolveOrderLine';

it('is no longer exact when a pack has dropped one of its ingredients', () => {
  const line = { matchType: 'exact', ingredientIds: { usual: ['dropped'], optional: [] } };

  expect(resolveOrderLine(line, { ingredientsById: new Map() }).matchType).toBe('partial');
});
