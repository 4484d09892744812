import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/client.js';
import { isTransientDatabaseError } from '../../db/errors.js';
import type { ProfileRow, StoredCertificate } from '../../db/schema/profiles.js';
import type { Caller } from '../../lib/caller.js';
import { getAccountDirectoryKey, type Storage } from '../../lib/storage.js';
import { encodeCertificate, encodePhoto } from './images.js';
import { findPhotoAccess, findProfile } from './queries.js';
import { toProfile } from './responses.js';
import { PHOTO_SIZES, type CertificateParams, type PhotoParams, type Profile } from './schemas.js';
import { changeOwnProfile, createProfileNotFoundError } from './service.js';

interface FileContext {
  db: Database;
  storage: Storage;
}

function getPhotoKey({ accountId, photoId, size }: PhotoParams): string {
  return `${getAccountDirectoryKey(accountId)}/photo-${photoId}-${size}.jpg`;
}

function getCertificateKey(accountId: string, { id, fileType }: StoredCertificate): string {
  return `${getAccountDirectoryKey(accountId)}/certificate-${id}.${fileType}`;
}

function listFileKeys({ accountId, photoId, certificate }: ProfileRow): string[] {
  return [
    ...(photoId ? PHOTO_SIZES.map((size) => getPhotoKey({ accountId, photoId, size })) : []),
    ...(certificate ? [getCertificateKey(accountId, certificate)] : []),
  ];
}

/** Saves new files before the row refers to them, and removes old ones once it no longer does. */
async function replaceFiles(
  { db, storage }: FileContext,
  caller: Caller,
  changes: Partial<Pick<ProfileRow, 'photoId' | 'certificate'>>,
  newFiles: { key: string; bytes: Buffer }[] = [],
): Promise<Profile> {
  let unusedKeys = newFiles.map(({ key }) => key);
  try {
    for (const { key, bytes } of newFiles) await storage.save(key, bytes);
    const { previous, updated } = await changeOwnProfile(db, caller, ({ revision }) => ({
      ...changes,
      revision: revision + 1,
    }));
    const usedKeys = listFileKeys(updated);
    unusedKeys = listFileKeys(previous).filter((key) => !usedKeys.includes(key));
    return toProfile(updated);
  } catch (error) {
    // A connection lost during COMMIT may leave the row referring to the new files.
    if (isTransientDatabaseError(error)) unusedKeys = [];
    throw error;
  } finally {
    await Promise.all(unusedKeys.map((key) => storage.remove(key)));
  }
}

export async function savePhoto(
  context: FileContext,
  caller: Caller,
  upload: Buffer,
): Promise<Profile> {
  const photo = await encodePhoto(upload);
  const photoId = randomUUID();
  const files = PHOTO_SIZES.map((size) => ({
    key: getPhotoKey({ accountId: caller.id, photoId, size }),
    bytes: photo[size],
  }));
  return replaceFiles(context, caller, { photoId }, files);
}

export function deletePhoto(context: FileContext, caller: Caller): Promise<Profile> {
  return replaceFiles(context, caller, { photoId: null });
}

export async function saveCertificate(
  context: FileContext,
  caller: Caller,
  upload: Buffer,
): Promise<Profile> {
  const { bytes, fileType } = await encodeCertificate(upload);
  const certificate = { id: randomUUID(), fileType, sizeBytes: bytes.length };
  const key = getCertificateKey(caller.id, certificate);
  return replaceFiles(context, caller, { certificate }, [{ key, bytes }]);
}

export function deleteCertificate(context: FileContext, caller: Caller): Promise<Profile> {
  return replaceFiles(context, caller, { certificate: null });
}

function isOwnerOrEditor(caller: Caller, accountId: string): boolean {
  return caller.id === accountId || caller.isEditor;
}

/** Returns the storage key. A refusal is 404, so it does not reveal that the profile exists. */
export async function authorizePhoto(
  db: Database,
  caller: Caller,
  params: PhotoParams,
): Promise<string> {
  const profile = await findPhotoAccess(db, params.accountId);
  const isAllowed = profile?.visible || isOwnerOrEditor(caller, params.accountId);
  if (!isAllowed || profile?.photoId !== params.photoId) throw createProfileNotFoundError();
  return getPhotoKey(params);
}

export async function authorizeCertificate(
  db: Database,
  caller: Caller,
  { accountId, certificateId }: CertificateParams,
): Promise<{ key: string; fileName: string }> {
  const certificate = (await findProfile(db, accountId))?.certificate;
  if (!isOwnerOrEditor(caller, accountId) || certificate?.id !== certificateId) {
    throw createProfileNotFoundError();
  }
  return {
    key: getCertificateKey(accountId, certificate),
    fileName: `enrolment-certificate.${certificate.fileType}`,
  };
}
