import { Type, type Static } from 'typebox';
import { DateTime, Uuid } from '../../lib/schemas.js';

export const Block = Type.Object({ accountId: Uuid, name: Type.String(), createdAt: DateTime });
export type Block = Static<typeof Block>;
