import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { AccountIdParams, Profile } from '../profiles/schemas.js';
import { approveProfile, rejectProfile, reopenProfile, revokeVerification } from './decisions.js';
import { listProfiles } from './queue.js';
import { getProfileReview } from './review.js';
import {
  ApproveBody,
  ProfileReview,
  QueuePage,
  QueueQuery,
  RejectBody,
  ReopenBody,
  RevokeBody,
} from './schemas.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/editor/profiles',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'List submitted profiles by status',
        querystring: QueueQuery,
        response: { 200: QueuePage },
      },
    },
    (request) => listProfiles(db, request.query),
  );

  fastify.get(
    '/editor/profiles/:accountId',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Get a profile with the findings that an editor checks',
        params: AccountIdParams,
        response: { 200: ProfileReview },
      },
    },
    (request) => getProfileReview(db, request.account, request.params.accountId),
  );

  fastify.post(
    '/editor/profiles/:accountId/approve',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Verify a pending profile',
        params: AccountIdParams,
        body: ApproveBody,
        response: { 200: Profile },
      },
    },
    ({ account, params, body }) => approveProfile(db, account, params.accountId, body.revision),
  );

  fastify.post(
    '/editor/profiles/:accountId/reject',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Reject a pending profile',
        params: AccountIdParams,
        body: RejectBody,
        response: { 200: Profile },
      },
    },
    ({ account, params, body }) => rejectProfile(db, account, params.accountId, body),
  );

  fastify.post(
    '/editor/profiles/:accountId/revoke',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Revoke a verification and hide the profile',
        params: AccountIdParams,
        body: RevokeBody,
        response: { 200: Profile },
      },
    },
    ({ account, params, body }) => revokeVerification(db, account, params.accountId, body.reason),
  );

  fastify.post(
    '/editor/profiles/:accountId/reopen',
    {
      config: { access: 'editor' },
      schema: {
        summary: 'Return a verified or rejected profile to the queue',
        params: AccountIdParams,
        body: ReopenBody,
        response: { 200: Profile },
      },
    },
    ({ account, params, body }) => reopenProfile(db, account, params.accountId, body.status),
  );
};

export default routes;
