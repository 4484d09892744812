import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter } from 'axios';
import type { Session } from './launch';
import { resolveRoute } from './routeTemplates';
import { buildProfileInput, TEST_PASSWORD, type ProfileInput } from './testInputs';
import type { ApiRoute, BodyOf, ParamsOf, QueryOf, ResponseOf } from '../src/services/api/types';

interface CallOptions<Route extends ApiRoute> {
  as?: Pick<Session, 'token'>;
  params?: ParamsOf<Route>;
  query?: QueryOf<Route>;
  body?: BodyOf<Route> | FormData;
  headers?: Record<string, string>;
}

interface TestApiOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  grantEditor(email: string): Promise<void>;
}

/** Arranges test data through the API's routes. */
export class TestApi {
  private editorSession?: Promise<Session>;

  constructor(private readonly options: TestApiOptions) {}

  /** Rejects with an Error that has the response's `status`, `code` and `fieldErrors`. */
  async call<Route extends ApiRoute>(
    route: Route,
    { as: session, params, query, body, headers }: CallOptions<Route> = {},
  ): Promise<ResponseOf<Route>> {
    const { status, data } = await axios.request({
      ...resolveRoute(route, params),
      baseURL: this.options.apiUrl,
      adapter: this.options.httpAdapter,
      params: query,
      data: body,
      headers: {
        ...(body === undefined && { 'Content-Type': false }),
        ...(session && { Authorization: `Bearer ${session.token}` }),
        ...headers,
      },
      proxy: false,
      validateStatus: null,
    });
    if (status < 400) return data;
    const error = new Error(`${route} returned ${status}: ${JSON.stringify(data)}`);
    throw Object.assign(error, { status, code: data.code, fieldErrors: data.fieldErrors });
  }

  signIn({ email, password }: BodyOf<'POST /auth/login'>): Promise<Session> {
    return this.call('POST /auth/login', { body: { email, password } });
  }

  /** Registers an account with a unique email and TEST_PASSWORD. The default role is `user`. */
  createAccount(overrides: Partial<BodyOf<'POST /auth/register'>> = {}): Promise<Session> {
    const email = `person-${randomUUID().slice(0, 8)}@example.com`;
    return this.call('POST /auth/register', {
      body: { name: 'Asha Verma', email, password: TEST_PASSWORD, role: 'user', ...overrides },
    });
  }

  /** Returns one shared editor, because granting the flag starts a CLI process. */
  getEditor(): Promise<Session> {
    this.editorSession ??= this.createAccount({ name: 'Devika Rao' }).then(async ({ account }) => {
      await this.options.grantEditor(account.email);
      return this.signIn({ email: account.email, password: TEST_PASSWORD });
    });
    return this.editorSession;
  }

  async createPendingAdvocate(overrides: Partial<ProfileInput> = {}): Promise<Session> {
    const body = buildProfileInput(overrides);
    const advocate = await this.createAccount({ name: body.displayName, role: 'advocate' });
    await this.call('PUT /me/profile', { as: advocate, body });
    await this.call('POST /me/profile/submit', { as: advocate });
    return advocate;
  }

  async approveAdvocate(advocate: Session): Promise<void> {
    const { revision } = await this.call('GET /me/profile', { as: advocate });
    await this.call('POST /editor/profiles/{accountId}/approve', {
      as: await this.getEditor(),
      params: { accountId: advocate.account.id },
      body: { revision },
    });
  }

  /** Creates an advocate who is verified and visible. */
  async createListedAdvocate(overrides: Partial<ProfileInput> = {}): Promise<Session> {
    const advocate = await this.createPendingAdvocate(overrides);
    await this.approveAdvocate(advocate);
    await this.call('PUT /me/profile/visibility', { as: advocate, body: { visible: true } });
    return advocate;
  }
}
