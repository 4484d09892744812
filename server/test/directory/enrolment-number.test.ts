import { expect, it } from 'vitest';
import {
  normalizeEnrolmentNumber,
  parseEnrolmentPrefix,
  parseEnrolmentYear,
} from '../../src/shared/enrolment-number.js';

it.each([
  ['D/1234/2010', '1234/10', 2010],
  ['d - 1234 - 2010', '1234/10', 2010],
  ['D/1234-A/2010', '1234/A/10', 2010],
  ['D/1234/2010 (R)', '1234/10/R', 2010],
  ['G/12/2003', '12/3', 2003],
  ['Ms.123/97', '123/97', 1997],
  ['UP01234/21', '1234/21', 2021],
  ['U.P. 1234 of 2021', '1234/21', 2021],
  ['यूपी १२३४/२०२१', '1234/21', 2021],
  ['F/1234/567/2020', '1234/567/20', 2020],
  ['K/2010', '2010', null],
  ['not/known', '', null],
])('reads %s as the key "%s" and the year %s', (enrolmentNo, expectedKey, expectedYear) => {
  expect([normalizeEnrolmentNumber(enrolmentNo), parseEnrolmentYear(enrolmentNo)]).toEqual([
    expectedKey,
    expectedYear,
  ]);
});

it.each([
  ['UP01234/21', 'UP'],
  ['u.p. 1234 of 2021', 'UP'],
  ['P&H/12-A/2010', 'PH'],
  ['Enrolment No. D/1234/2010', 'D'],
  ['उ.प्र. १२३४/२०२१', 'उप्र'],
  ['No. 1234/2021', ''],
])('reads the prefix of %s as "%s"', (enrolmentNo, expectedPrefix) => {
  expect(parseEnrolmentPrefix(enrolmentNo)).toBe(expectedPrefix);
});
