import type { StoredAct } from '../../dev/standIn/actFactories';
import { saveAct } from '../../src/stores/savedActStore';
import { renderApp, setSwitches } from './renderApp';

export const JUMP_FIELD = 'Go to a number or heading';

export function renderSection({ act, items }: StoredAct, sectionId = items[0].id) {
  return renderApp({ screen: 'SectionReader', params: { actId: act.id, sectionId } });
}

export async function saveAndGoOffline(...storedActs: StoredAct[]) {
  for (const storedAct of storedActs) await saveAct(storedAct);
  await setSwitches({ offline: true });
}
