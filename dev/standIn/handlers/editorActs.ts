import { actMessages } from '../../../server/src/modules/acts/messages';
import type { EditorAct } from '../../../src/hooks/useEditorActs';
import type { EditorSection } from '../../../src/hooks/useEditorSections';
import type { ActSection } from '../../../src/services/acts/types';
import { addAct, buildSection, type StoredAct } from '../actFactories';
import { createId } from '../createId';
import { findById } from '../editorial';
import { requireFound, StandInError } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import { containsText } from '../text';
import type { Handlers } from '../types';

export function findAct(state: StandInState, actId: string): StoredAct {
  return requireFound(state.acts.find(({ act }) => act.id === actId));
}

export function toEditorSection(section: ActSection): EditorSection {
  return { ...section, chapter: null, isCorrected: false };
}

export function toEditorAct({ act, items, chapters, schedules, published }: StoredAct): EditorAct {
  return {
    ...act,
    published,
    updatedAt: new Date().toISOString(),
    pendingEdition: null,
    sections: items.map((section, index) => ({
      ...toEditorSection(section),
      chapter: chapters.findLast(({ firstSectionIndex }) => firstSectionIndex <= index) ?? null,
    })),
    scheduleTitles: schedules.map(({ title }) => title),
    warnings: [],
  };
}

/** Applies `changes` and derives the fields that depend on them. */
function updateAct(storedAct: StoredAct, changes: Partial<StoredAct>): EditorAct {
  const { act, items } = Object.assign(storedAct, changes);
  Object.assign(act, {
    name: act.title,
    fullTitle: `${act.title}, ${act.year}`,
    sectionCount: items.length,
    contentVersion: createId(),
  });
  return toEditorAct(storedAct);
}

// Imports need the real server's parser, so they have no handler.
export const editorActHandlers: Handlers = {
  'GET /editor/acts': ({ state, query }) =>
    paginate(
      state.acts.map(toEditorAct).filter(({ fullTitle }) => containsText([fullTitle], query.q)),
      query,
    ),
  'POST /editor/acts': ({ state, body }) =>
    toEditorAct(addAct(state, { ...body, name: body.title, sections: [], published: false })),
  'GET /editor/acts/{id}': ({ state, params }) => toEditorAct(findAct(state, params.id)),
  'PATCH /editor/acts/{id}': ({ state, params, body }) => {
    const storedAct = findAct(state, params.id);
    return updateAct(storedAct, { act: { ...storedAct.act, ...body } });
  },
  'DELETE /editor/acts/{id}': ({ state, params }) => {
    state.acts = state.acts.filter(({ act }) => act.id !== params.id);
  },
  'POST /editor/acts/{id}/publish': ({ state, params }) =>
    updateAct(findAct(state, params.id), { published: true }),
  'POST /editor/acts/{id}/unpublish': ({ state, params }) =>
    updateAct(findAct(state, params.id), { published: false }),

  'POST /editor/acts/{id}/schedules': ({ state, params, body: { scheduleIndex, ...wording } }) => {
    const storedAct = findAct(state, params.id);
    const schedule = { amendmentNotes: [], ...wording };
    storedAct.schedules.splice(scheduleIndex ?? storedAct.schedules.length, 0, schedule);
    return { ...schedule, checksum: updateAct(storedAct, {}).contentVersion };
  },
  'GET /editor/acts/{id}/schedules/{scheduleIndex}': ({ state, params }) => {
    const { act, schedules } = findAct(state, params.id);
    return { ...requireFound(schedules[params.scheduleIndex]), checksum: act.contentVersion };
  },
  'PATCH /editor/acts/{id}/schedules/{scheduleIndex}': ({ state, params, body }) => {
    const storedAct = findAct(state, params.id);
    if (body.checksum && body.checksum !== storedAct.act.contentVersion)
      throw new StandInError(409, 'schedule_changed', actMessages.scheduleChanged.en);
    const schedule = Object.assign(requireFound(storedAct.schedules[params.scheduleIndex]), body);
    return { ...schedule, checksum: updateAct(storedAct, {}).contentVersion };
  },

  'DELETE /editor/acts/{id}/schedules/{scheduleIndex}': ({ state, params }) => {
    const storedAct = findAct(state, params.id);
    const schedules = storedAct.schedules.filter(
      (_, index) => index !== Number(params.scheduleIndex),
    );
    updateAct(storedAct, { schedules });
  },

  'POST /editor/acts/{id}/sections': ({ state, params, body }) => {
    const storedAct = findAct(state, params.id);
    const section = buildSection(params.id, storedAct.items.length, body);
    updateAct(storedAct, { items: [...storedAct.items, section] });
    return toEditorSection(section);
  },
  'GET /editor/acts/{id}/sections/{sectionId}': ({ state, params }) =>
    toEditorSection(findById(findAct(state, params.id).items, params.sectionId)),
  'PATCH /editor/acts/{id}/sections/{sectionId}': ({ state, params, body }) => {
    const storedAct = findAct(state, params.id);
    const section = Object.assign(findById(storedAct.items, params.sectionId), body);
    updateAct(storedAct, {});
    return toEditorSection(section);
  },
  'DELETE /editor/acts/{id}/sections/{sectionId}': ({ state, params }) => {
    const storedAct = findAct(state, params.id);
    updateAct(storedAct, { items: storedAct.items.filter(({ id }) => id !== params.sectionId) });
  },
};
