import type { Handlers } from '../types';
import { actEditionHandlers } from './actEditions';
import { actHandlers } from './acts';
import { advocateHandlers } from './advocates';
import { auditHandlers } from './audit';
import { authHandlers } from './auth';
import { blogHandlers } from './blogs';
import { bookmarkHandlers } from './bookmarks';
import { blockHandlers } from './blocks';
import { conversationHandlers } from './conversations';
import { dataExportHandlers } from './dataExport';
import { deletionHandlers } from './deletions';
import { editorActHandlers } from './editorActs';
import { formHandlers } from './forms';
import { mappingHandlers } from './mappings';
import { profileHandlers } from './profiles';
import { referenceDataHandlers } from './referenceData';
import { reportHandlers } from './reports';
import { requestHandlers } from './requests';
import { suspensionHandlers } from './suspensions';
import { verificationHandlers } from './verification';

export const HANDLERS: Handlers = {
  ...actEditionHandlers,
  ...actHandlers,
  ...advocateHandlers,
  ...auditHandlers,
  ...authHandlers,
  ...blogHandlers,
  ...bookmarkHandlers,
  ...blockHandlers,
  ...conversationHandlers,
  ...dataExportHandlers,
  ...deletionHandlers,
  ...editorActHandlers,
  ...formHandlers,
  ...mappingHandlers,
  ...profileHandlers,
  ...referenceDataHandlers,
  ...reportHandlers,
  ...requestHandlers,
  ...suspensionHandlers,
  ...verificationHandlers,
};
