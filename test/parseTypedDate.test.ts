import { parseTypedDate } from '../src/utils/parseTypedDate';

test.each([
  '01/07/2024',
  '1-7-2024',
  '०१/०७/२०२४',
  '1.7.2024',
  '2024-07-01',
  '1 July 2024',
  '1st JUL, 2024',
  'July 1, 2024',
])('"%s" is 1 July 2024', (text) => {
  expect(parseTypedDate(text)).toBe('2024-07-01');
});

test.each(['', '1/7/24', '31/02/2024', '07/13/2024', 'July 2024', '1 Juy 2024'])(
  '"%s" is not a date',
  (text) => {
    expect(parseTypedDate(text)).toBeNull();
  },
);
