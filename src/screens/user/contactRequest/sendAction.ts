import { ApiError } from '../../../services/api/ApiError';

/** What the form's button does. */
export interface SendAction {
  labelKey: 'send' | 'sendAsNew' | 'replaceEarlier';
  replacedRequestId?: string;
}

/** Returns the action that can deliver the text after `action` failed with `error`. */
export function getNextSendAction(action: SendAction, error: Error): SendAction {
  if (!(error instanceof ApiError)) return action;
  switch (error.code) {
    // The response to an earlier version of the text was lost.
    case 'idempotency_key_reused':
      return { labelKey: 'replaceEarlier', replacedRequestId: error.resourceId };
    case 'already_opened':
    case 'already_replaced':
      return { labelKey: 'sendAsNew' };
    default:
      return action;
  }
}
