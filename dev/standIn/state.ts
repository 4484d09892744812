import type { ActSection } from '../../src/services/acts/types';
import type { ItemOf, ResponseOf } from '../../src/services/api/types';
import type { StoredAct } from './actFactories';
import type { StoredBlock, StoredRequest } from './requestTypes';
import type { Account, Profile } from './types';

/** The in-memory API's database. */
export class StandInState {
  accounts: Account[] = [];
  passwordsByAccountId = new Map<string, string>();
  sessions: { token: string; accountId: string }[] = [];
  resetCodesByAccountId = new Map<string, string>();
  responsesByIdempotencyKey = new Map<string, unknown>();
  deletionRequests: ResponseOf<'POST /me/deletion'>[] = [];

  profiles: Profile[] = [];
  /** Newest first. */
  decisionsByAccountId = new Map<string, ResponseOf<'GET /me/export'>['profileDecisions']>();
  /** Newest first. */
  auditEntries: ItemOf<'GET /editor/audit'>[] = [];

  /** Most recently active first. */
  requests: StoredRequest[] = [];
  blocks: StoredBlock[] = [];
  reports: Omit<ResponseOf<'GET /editor/reports/{id}'>, 'history'>[] = [];

  acts: StoredAct[] = [];
  editionSectionsByActId = new Map<string, ActSection[]>();
  mappingTables: ItemOf<'GET /editor/mappings'>[] = [];
  blogs: ResponseOf<'GET /editor/blogs/{id}'>[] = [];
  forms: ResponseOf<'GET /editor/forms/{id}'>[] = [];
  bookmarks: ResponseOf<'POST /bookmarks'>[] = [];
}
