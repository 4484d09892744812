import { editorialMessages } from '../../server/src/modules/editorial/messages';
import { requireFound, StandInError } from './errors';

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  return requireFound(items.find((item) => item.id === id));
}

export function filterPublished<Item extends { published: boolean }>(items: Item[]): Item[] {
  return items.filter((item) => item.published);
}

/** Applies `changes` to a blog or a form, unless they are based on an earlier revision. */
export function reviseItem<Item extends { revision: number }>(
  item: Item,
  changes: Partial<Item>,
): Item {
  if (changes.revision !== undefined && changes.revision !== item.revision) {
    throw new StandInError(409, 'stale_revision', editorialMessages.staleRevision.en);
  }
  return Object.assign(item, changes, {
    revision: item.revision + 1,
    updatedAt: new Date().toISOString(),
  });
}
