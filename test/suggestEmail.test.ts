import { suggestEmail } from '../src/utils/suggestEmail';

test.each([
  ['asha@gmial.com', 'asha@gmail.com'],
  ['asha@gmail.con', 'asha@gmail.com'],
  [' Asha@Gmail.co ', 'asha@gmail.com'],
  ['asha@redifmail.com', 'asha@rediffmail.com'],
  ['asha@yaho.co.in', 'asha@yahoo.co.in'],
])('"%s" is corrected to "%s"', (email, expected) => {
  expect(suggestEmail(email)).toBe(expected);
});

test.each([
  'asha@gmail.com',
  'asha@ymail.com',
  'asha@yahoo.in',
  'asha@outlook.in',
  'asha@nic.in',
  'asha',
  '',
])('"%s" gets no suggestion', (email) => {
  expect(suggestEmail(email)).toBeUndefined();
});
