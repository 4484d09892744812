import type { Handlers } from '../types';
import { actHandlers } from './acts';
import { advocateHandlers } from './advocates';
import { authHandlers } from './auth';
import { blogHandlers } from './blogs';
import { bookmarkHandlers } from './bookmarks';
import { blockHandlers } from './blocks';
import { conversationHandlers } from './conversations';
import { deletionHandlers } from './deletions';
import { editorActHandlers } from './editorActs';
import { formHandlers } from './forms';
import { profileHandlers } from './profiles';
import { referenceDataHandlers } from './referenceData';
import { reportHandlers } from './reports';
import { requestHandlers } from './requests';
import { verificationHandlers } from './verification';

export const HANDLERS: Handlers = {
  ...actHandlers,
  ...advocateHandlers,
  ...authHandlers,
  ...blogHandlers,
  ...bookmarkHandlers,
  ...blockHandlers,
  ...conversationHandlers,
  ...deletionHandlers,
  ...editorActHandlers,
  ...formHandlers,
  ...profileHandlers,
  ...referenceDataHandlers,
  ...reportHandlers,
  ...requestHandlers,
  ...verificationHandlers,
};
