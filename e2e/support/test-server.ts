import { randomUUID } from 'node:crypto';

/** A signed-in session that arranges and inspects data without a browser. */
export class ApiUser {
  coupleId = '';

  constructor(
    readonly server: TestServer,
    readonly id: string,
    readonly email: string,
    readonly token: string,
  ) {}

  callApi(method: string, path: string, body?: object) {
    return this.server.callApi(method, path, body, { Authorization: `Bearer ${this.token}` });
  }

  /** `collection` is the name in routes, such as `check-ins`. Resolves to the record's id. */
  async createRecord(collection: string, fields: object): Promise<string> {
    const body = { id: randomUUID(), ...fields };
    return (await this.callApi('POST', `/couples/${this.coupleId}/${collection}`, body)).id;
  }

  getSyncPage() {
    return this.callApi('GET', '/sync');
  }

  listPushes() {
    return this.server.callApi('GET', `/dev/pushes?userId=${this.id}`);
  }
}

export class TestServer {
  constructor(readonly url: string) {}

  /** Resolves to the JSON body of a request that must succeed. */
  async callApi(method: string, path: string, body?: object, headers = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async getEmailedCode(email: string): Promise<string> {
    return (await this.callApi('GET', `/dev/mail?email=${encodeURIComponent(email)}`)).code;
  }

  setClock(now: Date) {
    return this.callApi('PUT', '/dev/clock', { now });
  }

  runJobs() {
    return this.callApi('POST', '/dev/jobs');
  }

  async signIn(email: string, deviceName?: string) {
    await this.callApi('POST', '/auth/request-code', { email });
    const code = await this.getEmailedCode(email);
    const { token, user } = await this.callApi('POST', '/auth/verify', { email, code, deviceName });
    const apiUser = new ApiUser(this, user.id, email, token);
    apiUser.coupleId = user.coupleId ?? '';
    return apiUser;
  }

  async createUser(displayName: string, timeZone = 'UTC') {
    const apiUser = await this.signIn(generateEmail(displayName));
    await apiUser.callApi('PATCH', '/me', { displayName, timeZone });
    return apiUser;
  }

  async pairUsers(creator: ApiUser, invitee: ApiUser, startDate: string) {
    const { code } = await creator.callApi('POST', '/pair/invite');
    const couple = await invitee.callApi('POST', '/pair/accept', { code, startDate });
    creator.coupleId = invitee.coupleId = couple.id;
  }

  /** Ann is the creating partner. */
  async createPairedUsers(startDate = '2021-05-07') {
    const ann = await this.createUser('Ann');
    const ben = await this.createUser('Ben');
    await this.pairUsers(ann, ben, startDate);
    return { ann, ben };
  }
}

export function generateEmail(name: string) {
  return `${name.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;
}
