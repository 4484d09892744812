import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { FileContent } from '../../lib/schemas.js';
import { BYTES_PER_MEGABYTE, readUpload } from '../../lib/uploads.js';
import {
  authorizeCertificate,
  authorizePhoto,
  deleteCertificate,
  deletePhoto,
  saveCertificate,
  savePhoto,
} from './files.js';
import { CertificateParams, PhotoParams, Profile } from './schemas.js';

const UPLOAD_LIMITS = { maxBytes: 10 * BYTES_PER_MEGABYTE };
// A new photo has a new URL. `private` keeps a shared proxy from serving a hidden one.
const PHOTO_CACHE_CONTROL = 'private, max-age=86400';

const routes: FastifyPluginAsyncTypebox = async (fastify) => {
  const { db, storage } = fastify;
  const context = { db, storage };

  fastify.post(
    '/me/photo',
    {
      config: { access: 'advocate' },
      schema: {
        summary: "Set the profile's photo: JPEG, PNG or WebP, up to 10 MB",
        consumes: ['multipart/form-data'],
        response: { 200: Profile },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, UPLOAD_LIMITS);
      return savePhoto(context, request.account, bytes);
    },
  );

  fastify.delete(
    '/me/photo',
    {
      config: { access: 'advocate' },
      schema: { summary: "Remove the profile's photo", response: { 200: Profile } },
    },
    (request) => deletePhoto(context, request.account),
  );

  fastify.post(
    '/me/certificate',
    {
      config: { access: 'advocate' },
      schema: {
        summary: 'Attach the enrolment certificate: a PDF or an image, up to 10 MB',
        consumes: ['multipart/form-data'],
        response: { 200: Profile },
      },
    },
    async (request) => {
      const { bytes } = await readUpload(request, UPLOAD_LIMITS);
      return saveCertificate(context, request.account, bytes);
    },
  );

  fastify.delete(
    '/me/certificate',
    {
      config: { access: 'advocate' },
      schema: { summary: 'Remove the enrolment certificate', response: { 200: Profile } },
    },
    (request) => deleteCertificate(context, request.account),
  );

  fastify.get(
    '/advocates/:accountId/photos/:photoId/:size',
    {
      config: { access: 'account' },
      schema: {
        summary: "Get a photo: a listed profile's, or any for its owner and editors",
        params: PhotoParams,
        response: { 200: FileContent },
      },
    },
    async (request, reply) => {
      const key = await authorizePhoto(db, request.account, request.params);
      return storage.send(reply, key, { cacheControl: PHOTO_CACHE_CONTROL });
    },
  );

  fastify.get(
    '/advocates/:accountId/certificates/:certificateId',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get an enrolment certificate, for its owner and editors only',
        params: CertificateParams,
        response: { 200: FileContent },
      },
    },
    async (request, reply) => {
      const { key, fileName } = await authorizeCertificate(db, request.account, request.params);
      return storage.send(reply, key, { fileName });
    },
  );
};

export default routes;
