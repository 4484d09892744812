import type { BodyOf, ItemOf } from '../../../src/services/api/types';
import { createId } from '../createId';
import { filterPublished } from '../editorial';
import { requireFound } from '../errors';
import { paginate } from '../paginate';
import type { StandInState } from '../state';
import type { Handlers } from '../types';

type TargetDetails = Pick<ItemOf<'GET /bookmarks'>, 'title' | 'source' | 'section'>;

/** Returns undefined if the target is not published. */
function describeTarget(
  state: StandInState,
  { kind, targetId }: BodyOf<'POST /bookmarks'>,
): TargetDetails | undefined {
  if (kind === 'blog') {
    const blog = filterPublished(state.blogs).find(({ id }) => id === targetId);
    return blog && { title: blog.title, source: blog.authorName, section: null };
  }
  for (const { act, items } of filterPublished(state.acts)) {
    const section = items.find(({ id }) => id === targetId);
    if (!section) continue;
    return {
      title: section.heading,
      source: act.fullTitle,
      section: { actId: act.id, number: section.number, unitName: act.unitName },
    };
  }
  return undefined;
}

export const bookmarkHandlers: Handlers = {
  'GET /bookmarks': ({ state, account, query }) =>
    paginate(
      state.bookmarks.filter(
        (bookmark) => bookmark.accountId === account.id && describeTarget(state, bookmark),
      ),
      query,
    ),

  'POST /bookmarks': ({ state, account, body }) => {
    const details = requireFound(describeTarget(state, body));
    const existing = state.bookmarks.find(
      ({ accountId, targetId }) => accountId === account.id && targetId === body.targetId,
    );
    if (existing) return existing;
    const bookmark = {
      id: createId(),
      accountId: account.id,
      createdAt: new Date().toISOString(),
      ...body,
      ...details,
    };
    state.bookmarks.unshift(bookmark);
    return bookmark;
  },

  'DELETE /bookmarks': ({ state, account, query }) => {
    state.bookmarks = state.bookmarks.filter(
      ({ accountId, targetId }) => accountId !== account.id || targetId !== query.targetId,
    );
  },
};
