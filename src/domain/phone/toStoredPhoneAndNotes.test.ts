import { toStoredPhoneAndNotes } from './toStoredPhoneAndNotes';

it('moves the extension and the words to a new line of the notes', () => {
  expect(toStoredPhoneAndNotes({ phone: '63218888转12 (ask for Li)', notes: 'East gate' })).toEqual({
    phone: '63218888',
    notes: 'East gate\nPhone: extension 12, ask for Li',
  });
});

it('does not repeat a line that the notes already have', () => {
  expect(toStoredPhoneAndNotes({ phone: '63218888-12', notes: 'Phone: extension 12' }).notes).toBe(
    'Phone: extension 12',
  );
});

it('adds no note for a label such as Tel', () => {
  expect(toStoredPhoneAndNotes({ phone: 'Tel: 63218888', notes: '' })).toEqual({ phone: '63218888', notes: '' });
});
