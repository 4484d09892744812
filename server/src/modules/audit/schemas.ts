import { Type, type Static } from 'typebox';
import { AUDIT_ACTIONS, AUDIT_DETAILS } from '../../db/schema/audit.js';
import { reportReason, reportStatus } from '../../db/schema/reports.js';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';

export const AuditEntry = Type.Object({
  id: Uuid,
  action: StringEnum(AUDIT_ACTIONS),
  detail: Nullable(StringEnum(AUDIT_DETAILS)),
  editorId: Nullable(Uuid),
  editorName: Nullable(
    Type.String({ description: "Null for the operator's commands and for an erased editor" }),
  ),
  targetId: Nullable(Type.String()),
  targetTitle: Nullable(
    Type.String({
      description:
        "The content's title, or the affected or reported account's name until it is erased",
    }),
  ),
  reportReason: Nullable(StringEnum(reportReason.enumValues)),
  reportStatus: Nullable(StringEnum(reportStatus.enumValues)),
  createdAt: DateTime,
});
export type AuditEntry = Static<typeof AuditEntry>;

export const AuditQuery = Type.Object({
  ...PageQuery,
  kind: Type.Optional(
    StringEnum(
      ['profile', 'report', 'account', 'deletion', 'blog', 'form', 'act', 'mappings', 'editor'],
      { description: 'The part of `action` before the dot' },
    ),
  ),
  q: Type.Optional(
    Type.String({
      maxLength: 200,
      description:
        "Each word must occur in `targetTitle`, `editorName` or the target's other name or enrolment number, or be the short name of an act there",
    }),
  ),
});
export type AuditQuery = Static<typeof AuditQuery>;
