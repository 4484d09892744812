import type { Actors } from './scenario.js';

export type ActorName = keyof Actors;

const SIGNED_IN: ActorName[] = ['user', 'otherUser', 'advocate', 'otherAdvocate', 'editor'];
export const ACTOR_NAMES: ActorName[] = ['anonymous', ...SIGNED_IN];

/** Who may call each route. This is declared apart from the routes so that it can check them. */
export const ACCESS_RULES: { allowed: ActorName[]; routes: string[] }[] = [
  {
    allowed: ACTOR_NAMES,
    routes: [
      'POST /auth/login',
      'POST /auth/password/forgot',
      'POST /auth/password/reset',
      'POST /auth/register',
      'GET /health',
      'GET /privacy',
      'GET /reference-data',
    ],
  },
  {
    allowed: SIGNED_IN,
    routes: [
      'GET /acts',
      'GET /acts/{id}/sections',
      'GET /advocates',
      'GET /advocates/{accountId}',
      'GET /advocates/{accountId}/photos/{photoId}/{size}',
      'POST /auth/logout',
      'GET /blocks',
      'DELETE /blocks/{accountId}',
      'GET /blogs',
      'GET /blogs/{id}',
      'GET /bookmarks',
      'POST /bookmarks',
      'DELETE /bookmarks',
      'GET /cities',
      'GET /forms',
      'GET /forms/{id}/file',
      'GET /me',
      'PATCH /me',
      'POST /me/deletion',
      'GET /me/export',
      'PUT /me/password',
      'DELETE /me/sessions/others',
      'POST /requests',
      'GET /requests/mine',
      'GET /requests/unread',
      'GET /search',
      'GET /sections/{id}',
    ],
  },
  {
    allowed: ['advocate', 'otherAdvocate'],
    routes: [
      'GET /inbox',
      'POST /me/certificate',
      'DELETE /me/certificate',
      'POST /me/photo',
      'DELETE /me/photo',
      'GET /me/profile',
      'PUT /me/profile',
      'POST /me/profile/submit',
      'PUT /me/profile/visibility',
    ],
  },
  {
    allowed: ['user', 'advocate'],
    routes: [
      'GET /requests/{id}',
      'POST /requests/{id}/block',
      'GET /requests/{id}/messages',
      'POST /requests/{id}/messages',
      'POST /requests/{id}/messages/read',
      'POST /requests/{id}/report',
    ],
  },
  {
    allowed: ['user'],
    routes: ['POST /requests/{id}/read', 'POST /requests/{id}/withdraw'],
  },
  {
    allowed: ['advocate'],
    routes: ['POST /inbox/{id}/accept', 'POST /inbox/{id}/decline', 'POST /inbox/{id}/read'],
  },
  {
    allowed: ['advocate', 'editor'],
    routes: ['GET /advocates/{accountId}/certificates/{certificateId}'],
  },
  {
    allowed: ['editor'],
    routes: [
      'GET /editor/acts',
      'POST /editor/acts',
      'POST /editor/acts/import',
      'POST /editor/acts/import-text',
      'GET /editor/acts/{id}',
      'PATCH /editor/acts/{id}',
      'DELETE /editor/acts/{id}',
      'GET /editor/acts/{id}/edition',
      'DELETE /editor/acts/{id}/edition',
      'POST /editor/acts/{id}/edition/publish',
      'POST /editor/acts/{id}/edition/sections',
      'GET /editor/acts/{id}/edition/sections/{sectionId}',
      'PATCH /editor/acts/{id}/edition/sections/{sectionId}',
      'DELETE /editor/acts/{id}/edition/sections/{sectionId}',
      'POST /editor/acts/{id}/publish',
      'POST /editor/acts/{id}/sections',
      'GET /editor/acts/{id}/sections/{sectionId}',
      'PATCH /editor/acts/{id}/sections/{sectionId}',
      'DELETE /editor/acts/{id}/sections/{sectionId}',
      'POST /editor/acts/{id}/unpublish',
      'GET /editor/audit',
      'GET /editor/blogs',
      'POST /editor/blogs',
      'GET /editor/blogs/{id}',
      'PATCH /editor/blogs/{id}',
      'DELETE /editor/blogs/{id}',
      'GET /editor/deletions',
      'POST /editor/deletions/{id}/complete',
      'GET /editor/form-categories',
      'GET /editor/forms',
      'POST /editor/forms',
      'GET /editor/forms/{id}',
      'PATCH /editor/forms/{id}',
      'DELETE /editor/forms/{id}',
      'PUT /editor/forms/{id}/file',
      'GET /editor/mappings',
      'POST /editor/mappings',
      'DELETE /editor/mappings/{id}',
      'GET /editor/reports',
      'GET /editor/reports/{id}',
      'POST /editor/reports/{id}/resolve',
      'GET /editor/summary',
      'GET /editor/profiles',
      'GET /editor/profiles/{accountId}',
      'POST /editor/profiles/{accountId}/approve',
      'POST /editor/profiles/{accountId}/reject',
      'POST /editor/profiles/{accountId}/revoke',
    ],
  },
];

export function getAllowedActors(route: string): ActorName[] {
  const rule = ACCESS_RULES.find(({ routes }) => routes.includes(route));
  if (!rule) throw new Error(`${route} has no rule in test/security/access-rules.ts`);
  return rule.allowed;
}
