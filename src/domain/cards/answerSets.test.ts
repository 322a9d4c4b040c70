import { ANSWER_SETS } from './answerSets';

describe('ANSWER_SETS', () => {
  it('never calls anything safe', () => {
    expect(JSON.stringify(ANSWER_SETS)).not.toMatch(/safe/i);
  });

  it('warns unless the server rules the allergen out', () => {
    expect(ANSWER_SETS.allergen).toMatchObject([
      { zh: '有', severity: 'danger' },
      { zh: '没有', severity: 'neutral' },
      { zh: '不确定', severity: 'warning' },
    ]);
  });
});
