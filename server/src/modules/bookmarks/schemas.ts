import { Type, type Static } from 'typebox';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { UnitName } from '../acts/schemas.js';

export const BookmarkTarget = Type.Object({
  kind: StringEnum(['section', 'blog']),
  targetId: Uuid,
});
export type BookmarkTarget = Static<typeof BookmarkTarget>;

export const Bookmark = Type.Object({
  id: Uuid,
  accountId: Uuid,
  ...BookmarkTarget.properties,
  createdAt: DateTime,
  title: Type.String({ description: "A section's heading or a blog's title." }),
  source: Type.String({ description: "The full title of a section's act, or a blog's author." }),
  section: Nullable(
    Type.Object(
      { actId: Uuid, number: Type.String(), unitName: UnitName },
      { description: 'Null for a blog.' },
    ),
  ),
});
export type Bookmark = Static<typeof Bookmark>;
