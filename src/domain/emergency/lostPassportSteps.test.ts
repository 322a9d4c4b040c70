import { LOST_PASSPORT_STEPS } from './lostPassportSteps';

describe('LOST_PASSPORT_STEPS', () => {
  it.each([
    ['报案回执', 0],
    ['护照报失证明', 1],
  ])('asks for the %s one step before it must be brought', (documentName, index) => {
    expect(LOST_PASSPORT_STEPS.slice(index, index + 2)).toMatchObject([
      { card: { zh: expect.stringContaining(documentName) } },
      { documents: expect.arrayContaining([expect.stringContaining(documentName)]) },
    ]);
  });
});
