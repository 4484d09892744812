import { Type, type Static } from 'typebox';
import { deletionStatus } from '../../db/schema/deletions.js';
import { PageQuery } from '../../lib/pagination.js';
import { DateTime, Nullable, StringEnum, Uuid } from '../../lib/schemas.js';
import { AccountRole } from '../accounts/schemas.js';

const DeletionStatus = StringEnum(deletionStatus.enumValues);

export const DeletionRequest = Type.Object({
  id: Uuid,
  accountId: Nullable(Uuid),
  status: DeletionStatus,
  createdAt: DateTime,
  completedAt: Nullable(DateTime),
});
export type DeletionRequest = Static<typeof DeletionRequest>;

export const DeletionQueueItem = Type.Object({
  ...DeletionRequest.properties,
  account: Nullable(
    Type.Object(
      { name: Type.String(), email: Type.String(), role: AccountRole, suspended: Type.Boolean() },
      { description: 'Null once the account is erased' },
    ),
  ),
  openReportCount: Type.Integer({
    description: 'Open reports about or from the account, which erasure removes',
  }),
  upheldReportCount: Type.Integer({ description: 'Upheld reports about the account' }),
  verificationRevoked: Type.Boolean({
    description: "The profile's verification was revoked, and no approval has followed",
  }),
});
export type DeletionQueueItem = Static<typeof DeletionQueueItem>;

export const DeletionQueueQuery = Type.Object({
  ...PageQuery,
  status: Type.Optional(DeletionStatus),
});
export type DeletionQueueQuery = Static<typeof DeletionQueueQuery>;
