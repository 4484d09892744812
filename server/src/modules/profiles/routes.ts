import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Profile, ProfileBody, VisibilityBody } from './schemas.js';
import { getOwnProfile, saveProfile, setProfileVisibility, submitProfile } from './service.js';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db } = fastify;

  fastify.get(
    '/me/profile',
    {
      config: { access: 'advocate' },
      schema: { summary: "Get the caller's profile", response: { 200: Profile } },
    },
    (request) => getOwnProfile(db, request.account),
  );

  fastify.put(
    '/me/profile',
    {
      config: { access: 'advocate' },
      schema: {
        summary: "Save the caller's profile",
        body: ProfileBody,
        response: { 200: Profile },
      },
    },
    (request) => saveProfile(db, request.account, request.body),
  );

  fastify.post(
    '/me/profile/submit',
    {
      config: { access: 'advocate' },
      schema: { summary: 'Submit the saved profile for verification', response: { 200: Profile } },
    },
    (request) => submitProfile(db, request.account),
  );

  fastify.put(
    '/me/profile/visibility',
    {
      config: { access: 'advocate' },
      schema: {
        summary: 'Show or hide a verified profile',
        body: VisibilityBody,
        response: { 200: Profile },
      },
    },
    (request) => setProfileVisibility(db, request.account, request.body.visible),
  );
};

export default routes;
