import { StackActions } from '@react-navigation/native';

import { cacheRequest, type ContactRequest } from '../hooks/useRequests';
import { navigationRef } from './actions';

type RequestListName = 'MyRequests' | 'Inbox';

/** Opens the conversation once it has a message or unsent text, and the detail before that. */
export function openRequest(request: ContactRequest, hasUnsentText = false): void {
  cacheRequest(request);
  navigationRef.navigate(request.lastMessage || hasUnsentText ? 'Conversation' : 'RequestDetail', {
    requestId: request.id,
  });
}

export function isListInStack(listName: RequestListName): boolean {
  return navigationRef.getRootState()?.routes.some(({ name }) => name === listName) ?? false;
}

/** Closes the screens above the list or, if the person did not come from it, above Home. */
export function returnToList(listName: RequestListName): void {
  navigationRef.dispatch(
    isListInStack(listName) ? StackActions.popTo(listName) : StackActions.popToTop(),
  );
}
