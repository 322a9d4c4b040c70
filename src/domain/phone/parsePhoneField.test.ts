import fc from 'fast-check';
import { parsePhoneField } from './parsePhoneField';

it.each(['转8', ' 转 8', '-8', ' ext. 8', 'x8', '（分机8）', ' #8'])('reads %j as an extension', suffix => {
  expect(parsePhoneField(`0773-8821234${suffix}`)).toEqual([
    { phone: '0773-8821234', extension: '8', remark: '', fieldText: '0773-8821234 ext. 8' },
  ]);
});

it.each([
  'Desk 021-63218888, Mr Li 13912345678',
  'Desk: 021-63218888 Mr Li: 13912345678',
  '021-63218888 (Desk) 13912345678 (Mr Li)',
])('keeps each remark with its number in %s', text => {
  expect(parsePhoneField(text).map(entry => entry.fieldText)).toEqual(['021-63218888, Desk', '13912345678, Mr Li']);
});

it.each(['Tel: 021-63218888 Fax: 021-63219999', 'Tel 021-63218888 Fax 021-63219999'])(
  'labels only the fax number in %s',
  text => {
    expect(parsePhoneField(text).map(entry => entry.remark)).toEqual(['', 'Fax']);
  },
);

it('reads the field text of a choice as that same choice', () => {
  const entries = fc.stringMatching(/^(?:021-6\d{7}|139\d{8}|6\d{7})(?:转\d{1,4})?(?: desk| 前台)?$/);
  fc.assert(
    fc.property(fc.array(entries, { minLength: 1 }), texts => {
      const choices = parsePhoneField(texts.join('/'));
      expect(choices.flatMap(choice => parsePhoneField(choice.fieldText))).toEqual(choices);
    }),
    { seed: 1 },
  );
});
