import { paginate } from '../paginate';
import type { Handlers } from '../types';

// An import needs the real server's parser, so it has no handler.
export const mappingHandlers: Handlers = {
  'GET /editor/mappings': ({ state, query }) => paginate(state.mappingTables, query),

  'DELETE /editor/mappings/{id}': ({ state, params }) => {
    state.mappingTables = state.mappingTables.filter(({ id }) => id !== params.id);
  },
};
