import { screen } from '@testing-library/react-native';
import { addAct } from '../../dev/standIn/actFactories';
import { addAccount } from '../../dev/standIn/factories';
import { startSession } from '../../src/stores/sessionStore';
import { renderSection, saveAndGoOffline } from '../support/acts';
import { pressControl } from '../support/interactions';
import { standIn } from '../support/renderApp';

const NO_COUNTERPART = {
  direction: 'new',
  actId: null,
  actTitle: 'New Act, 2024',
  actShortName: 'NA',
  number: null,
  provision: null,
  ownProvision: null,
  paragraphIndex: null,
  sectionId: null,
  heading: null,
} as const;

beforeEach(() => startSession(addAccount(standIn.state)));

test.each(['Compare with NA 1', /^NA 1/])('%s names an act that is not saved', async (name) => {
  const { act, items } = addAct(standIn.state);
  const counterpart = {
    ...NO_COUNTERPART,
    actId: act.id,
    sectionId: items[0].id,
    provision: '1',
  };
  const oldAct = addAct(standIn.state, { sections: [{ counterparts: [counterpart] }] });
  await saveAndGoOffline(oldAct);
  await renderSection(oldAct);

  await pressControl(name);

  expect(await screen.findByText('The New Act, 2024 is not on this phone')).toBeVisible();
});

test('a section with no counterpart says so', async () => {
  await renderSection(addAct(standIn.state, { sections: [{ counterparts: [NO_COUNTERPART] }] }));

  expect(
    await screen.findByText('The table lists no direct counterpart in the New Act, 2024.'),
  ).toBeVisible();
});

test('Compare shows both texts offline', async () => {
  const newAct = addAct(standIn.state, { sections: [{ text: 'A term of seven years.' }] });
  const counterpart = {
    ...NO_COUNTERPART,
    actId: newAct.act.id,
    sectionId: newAct.items[0].id,
    number: '1',
    provision: '1',
  };
  const oldAct = addAct(standIn.state, {
    sections: [{ text: 'A term of two years.', counterparts: [counterpart] }],
  });
  await saveAndGoOffline(oldAct, newAct);
  await renderSection(oldAct);

  await pressControl('Compare with NA 1');

  expect(await screen.findByText('seven')).toBeVisible();
  expect(screen.getByText('two')).toBeVisible();
});

test('Compare shows only the sub-section that the table names', async () => {
  const newAct = addAct(standIn.state, {
    sections: [{ text: '(1) A definition.\n(2) A term of seven years.\n(3) A saving.' }],
  });
  for (const paragraph of newAct.items[0].paragraphs) paragraph.kind = 'subsection';
  const counterpart = {
    ...NO_COUNTERPART,
    actId: newAct.act.id,
    sectionId: newAct.items[0].id,
    provision: '1(2)',
    paragraphIndex: 1,
  };
  await renderSection(addAct(standIn.state, { sections: [{ counterparts: [counterpart] }] }));

  await pressControl('Compare with NA 1(2)');

  expect(await screen.findByText('(2) A term of seven years.')).toBeVisible();
});
