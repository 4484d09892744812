import { Type, type Static } from 'typebox';
import { reportReason, reportStatus } from '../../db/schema/reports.js';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { ConversationMessage } from '../conversations/schemas.js';
import { Side } from '../requests/schemas.js';

const MAX_DETAILS_LENGTH = 1000;

const ReportReason = StringEnum(reportReason.enumValues);

export const NewReport = Type.Object({
  reason: ReportReason,
  details: Type.Optional(Nullable(Type.String({ maxLength: MAX_DETAILS_LENGTH }))),
});
export type NewReport = Static<typeof NewReport>;

export const Report = Type.Object({
  id: Uuid,
  requestId: Uuid,
  reason: ReportReason,
  details: Nullable(Type.String()),
  status: StringEnum(reportStatus.enumValues),
  createdAt: DateTime,
});
export type Report = Static<typeof Report>;

const ReportParty = Type.Object({
  accountId: Uuid,
  side: Side,
  name: Type.String(),
  email: Type.String(),
});

export const QueuedReport = Type.Object({
  ...Report.properties,
  reporter: ReportParty,
  reported: ReportParty,
});
export type QueuedReport = Static<typeof QueuedReport>;

export const ReportHistory = Type.Object(
  { openReportCount: Type.Integer(), upheldReportCount: Type.Integer(), suspended: Type.Boolean() },
  { description: 'The reports against an account. A report is not counted in its own history.' },
);
export type ReportHistory = Static<typeof ReportHistory>;

export const ReportDetail = Type.Object({
  ...QueuedReport.properties,
  history: ReportHistory,
  decision: Nullable(
    Type.Object(
      {
        editorName: Nullable(Type.String({ description: 'Null for an erased editor' })),
        decidedAt: DateTime,
      },
      { description: 'The last decision. Null while the report is open.' },
    ),
  ),
  evidence: Nullable(
    Type.Object(
      {
        subject: Type.String(),
        message: Type.String(),
        declineNote: Nullable(Type.String()),
        messages: Type.Array(ConversationMessage),
      },
      { description: 'The request and its last messages before the report. Null once resolved.' },
    ),
  ),
});
export type ReportDetail = Static<typeof ReportDetail>;

export const ReportQuery = Type.Object({
  ...PageQuery,
  status: StringEnum(reportStatus.enumValues, { default: 'open' }),
  accountId: Type.Optional(Uuid),
});
export type ReportQuery = Static<typeof ReportQuery>;

export const ReportResolution = Type.Object({ status: StringEnum(['upheld', 'dismissed']) });
export type ReportResolution = Static<typeof ReportResolution>;
