import { beforeEach } from 'vitest';
import { advocateProfiles, type ProfileRow } from '../../src/db/schema/profiles.js';
import type { ProfileReview, QueuePage } from '../../src/modules/verification/schemas.js';
import { createEditor } from '../support/accounts.js';
import { createTestApp } from '../support/app.js';
import { createAdvocate, type TestAdvocate } from '../support/profiles.js';
import { createClient } from './support.js';

export const REASON = 'The number is not on the roll.';

/** Starts an app with an editor, and deletes all profiles before each test. */
export async function setUpVerification() {
  const app = await createTestApp();
  const editorAccount = await createEditor(app);
  const editor = createClient(app, editorAccount);

  beforeEach(async () => {
    await app.db.delete(advocateProfiles);
  });

  function createPendingAdvocate(overrides: Partial<ProfileRow> = {}): Promise<TestAdvocate> {
    return createAdvocate(app, { status: 'pending', ...overrides });
  }

  function sendDecision(decision: string, { id, profile }: TestAdvocate, reason = REASON) {
    const { revision, status } = profile;
    return editor.post(`/editor/profiles/${id}/${decision}`, { revision, status, reason });
  }

  async function getReview({ id }: TestAdvocate): Promise<ProfileReview> {
    return (await editor.get(`/editor/profiles/${id}`)).json();
  }

  function reopenProfile({ id }: TestAdvocate, status: 'verified' | 'rejected') {
    return editor.post(`/editor/profiles/${id}/reopen`, { status });
  }

  /** Returns the advocate with the profile's new revision. */
  async function resubmitProfile(advocate: TestAdvocate, changes = {}): Promise<TestAdvocate> {
    const client = createClient(app, advocate);
    await client.put('/me/profile', changes);
    const { revision } = (await client.post('/me/profile/submit')).json();
    return { ...advocate, profile: { ...advocate.profile, revision } };
  }

  async function getQueuePage(query = ''): Promise<QueuePage> {
    return (await editor.get(`/editor/profiles?${query}`)).json();
  }

  return {
    app,
    editorAccount,
    editor,
    createPendingAdvocate,
    sendDecision,
    getReview,
    resubmitProfile,
    getQueuePage,
    reopenProfile,
  };
}
