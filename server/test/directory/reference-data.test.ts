import { expect, it } from 'vitest';
import type { ReferenceData } from '../../src/modules/reference-data/schemas.js';
import { createTestApp } from '../support/app.js';

const app = await createTestApp();

async function getReferenceData(language: string): Promise<ReferenceData> {
  return (
    await app.inject({ url: '/reference-data', headers: { 'accept-language': language } })
  ).json();
}

it('gives each state its bar council, without a session', async () => {
  const { states } = await getReferenceData('en');

  expect(states).toContainEqual({ id: 'goa', label: 'Goa', barCouncil: 'maharashtra-goa' });
});

it('has a Hindi label for every entry', async () => {
  const entries = Object.values(await getReferenceData('hi')).flat();

  expect(entries.filter(({ label }) => !/^\p{Script=Devanagari}/u.test(label))).toEqual([]);
});
