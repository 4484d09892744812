import { Type, type Static } from 'typebox';
import { DateTime, Uuid } from '../../lib/schemas.js';
import { Side } from '../requests/schemas.js';

const MAX_TEXT_LENGTH = 2000;

export const ConversationMessage = Type.Object({
  id: Uuid,
  requestId: Uuid,
  senderSide: Side,
  text: Type.String(),
  createdAt: DateTime,
});
export type ConversationMessage = Static<typeof ConversationMessage>;

export const NewMessage = Type.Object(
  { id: Uuid, text: Type.String({ minLength: 1, maxLength: MAX_TEXT_LENGTH }) },
  { description: 'The client generates `id` and reuses it when it retries.' },
);
export type NewMessage = Static<typeof NewMessage>;

export const ReadPosition = Type.Object({ messageId: Uuid });
