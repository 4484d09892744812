import { Type, type Static } from 'typebox';
import { AUDIT_ACTIONS } from '../../db/schema/audit.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';

export const AuditEntry = Type.Object({
  id: Uuid,
  action: StringEnum(AUDIT_ACTIONS),
  editorId: Nullable(Uuid),
  editorName: Nullable(
    Type.String({ description: "Null for the operator's commands and for an erased editor" }),
  ),
  targetId: Nullable(Type.String()),
  targetTitle: Nullable(
    Type.String({ description: "The content's title, or the account's name until it is erased" }),
  ),
  createdAt: DateTime,
});
export type AuditEntry = Static<typeof AuditEntry>;
