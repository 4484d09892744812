import { Type, type Static } from 'typebox';
import { DateTime, Nullable } from '../../lib/schemas.js';
import { Account } from '../accounts/schemas.js';
import { AuditEntry } from '../audit/schemas.js';
import { Bookmark } from '../bookmarks/schemas.js';
import { Profile } from '../profiles/schemas.js';
import { RequestDataExport } from '../requests/export.js';
import { ProfileDecision } from '../verification/schemas.js';

export const DataExport = Type.Object({
  exportedAt: DateTime,
  account: Type.Object({
    ...Account.properties,
    consentVersion: Nullable(Type.String()),
  }),
  sessions: Type.Array(Type.Object({ createdAt: DateTime, expiresAt: DateTime })),
  profile: Nullable(Profile),
  profileDecisions: Type.Array(ProfileDecision),
  bookmarks: Type.Array(Type.Pick(Bookmark, ['kind', 'targetId', 'createdAt'])),
  ...RequestDataExport.properties,
  editorActions: Type.Array(Type.Pick(AuditEntry, ['action', 'targetTitle', 'createdAt'])),
});
export type DataExport = Static<typeof DataExport>;
