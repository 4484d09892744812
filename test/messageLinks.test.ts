import { findMessageLinks } from '../src/utils/findMessageLinks';

function listTargets(text: string) {
  return findMessageLinks(text).map(({ target }) => target);
}

test.each([
  'Call 98765 43210.',
  '9876543210',
  '+91-98765-43210',
  '098765 43210',
  '919876543210',
  'Mob:987-654-3210',
  'my no. is 9876543210',
  'office hours 9876543210',
  '98765\u00a043210',
  '9876543210, 5 pm onwards',
  '(9876543210)',
  'मेरा नंबर ९८७६५४३२१० है।',
])('"%s" links the mobile number', (text) => {
  expect(listTargets(text)).toEqual(['+919876543210']);
});

test.each([
  ['022-2345 6789', ['+912223456789']],
  ['02223456789', ['+912223456789']],
  ['(011) 23456789', ['+911123456789']],
  ['1800 11 4000', ['+911800114000']],
  ['+1 415 555 2671', ['+14155552671']],
  ['9876543210, 9876543211', ['+919876543210', '+919876543211']],
  ['9876543210/9876543211', ['+919876543210', '+919876543211']],
  ['Email:office@example.com.', ['office@example.com']],
  ['9876543210@example.com', ['9876543210@example.com']],
  ['office@example.law', ['office@example.law']],
  ['mailto:office@example.com?bcc=other@example.com', ['office@example.com']],
  ['See https://example.com/a?id=1.', ['https://example.com/a?id=1']],
  ['Https://example.com', ['https://example.com']],
  ['www.example.com/status', ['https://www.example.com/status']],
  ['देखें https://example.com/status। फिर आएँ', ['https://example.com/status']],
  ['https://example.com/?q=9876543210', ['https://example.com/?q=9876543210']],
  ['9876543210 or office@example.com', ['+919876543210', 'office@example.com']],
])('"%s" links %j', (text, expectedTargets) => {
  expect(listTargets(text)).toEqual(expectedTargets);
});

test.each([
  'Rs. 9876543210',
  '₹ 7500000000',
  '7500000000/-',
  '7500000000 रुपये',
  'Rs 7,50,00,00,000',
  'The fee is 75000-80000',
  '12-01-2027',
  '07-08-2024 123',
  '08.01.2027 10.30',
  'CC 123456/2024',
  'WP 987654-2024',
  'WP 987654 2024',
  'CC/9876543210/2024',
  'Case no. 9876543210',
  'केस नंबर 9876543210',
  'MHAU010012342024',
  'Aadhaar 9876 5432 1012',
  'Aadhaar 9198 7654 3210',
  'My account number is 9876543210',
  'Sections 420 406 4671',
  'ok.In the morning',
  'Cr.P.C. s.138',
  'ftp://example.com/file',
  '//example.com/file',
  'pairvi://acts/1',
  'javascript:alert(1)',
  'upi://pay?pa=name@bank',
  'https://example.com@example.org/pay',
])('"%s" has no link', (text) => {
  expect(listTargets(text)).toEqual([]);
});

test('a link covers only its own text', () => {
  const text = 'फ़ोन ९८७६५ ४३२१०, Email:office@example.com।';

  const linkTexts = findMessageLinks(text).map(({ start, end }) => text.slice(start, end));

  expect(linkTexts).toEqual(['९८७६५ ४३२१०', 'office@example.com']);
});
