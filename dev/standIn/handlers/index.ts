import type { Handlers } from '../types';
import { advocateHandlers } from './advocates';
import { authHandlers } from './auth';
import { deletionHandlers } from './deletions';
import { profileHandlers } from './profiles';
import { referenceDataHandlers } from './referenceData';
import { verificationHandlers } from './verification';

export const HANDLERS: Handlers = {
  ...advocateHandlers,
  ...authHandlers,
  ...deletionHandlers,
  ...profileHandlers,
  ...referenceDataHandlers,
  ...verificationHandlers,
};
