import { findById } from '../editorial';
import { requireFound } from '../errors';
import type { Handlers } from '../types';
import { findAct, toEditorAct, toEditorSection } from './editorActs';

// Only `addFirstEdition` creates an edition, so it has only added sections and no schedule.
export const actEditionHandlers: Handlers = {
  'GET /editor/acts/{id}/edition': ({ state, params }) => {
    const act = toEditorAct(findAct(state, params.id));
    const sections = requireFound(state.editionSectionsByActId.get(act.id));
    return {
      actId: act.id,
      act,
      revision: act.contentVersion,
      fileName: 'sample-act.txt',
      isFirstEdition: true,
      actNumber: null,
      longTitle: null,
      asOfDate: null,
      source: act.source,
      warnings: [],
      noticeHints: [],
      counts: { added: sections.length, changed: 0, removed: 0, unchanged: 0 },
      sections: sections.map((section) => ({ ...toEditorSection(section), change: 'added' })),
      scheduleTitles: [],
    };
  },

  'GET /editor/acts/{id}/edition/sections/{sectionId}': ({ state, params }) => {
    const sections = requireFound(state.editionSectionsByActId.get(params.id));
    const section = findById(sections, params.sectionId);
    const nextSectionId = sections[sections.indexOf(section) + 1]?.id ?? null;
    return { change: 'added', current: null, pending: toEditorSection(section), nextSectionId };
  },
};
