import { PROTOCOL, PROTOCOL_HEADER, type ErrorAnswer } from '@sales-crm/core/sync/contract';
import type { SessionAnswer } from '@sales-crm/core/team/credentials';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { Identity } from './replay';

export interface Session extends Identity {
  address: string;
  accessToken: string;
  refreshToken: string;
}

/** A call that did not succeed. `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: string,
  ) {
    super(reason);
  }
}

const unreachable = () =>
  new ApiError(0, 'unreachable', 'The server cannot be reached. Check your connection and try again.');

const TIMEOUT_MS = 30_000;

export async function send<Answer>(address: string, request: AxiosRequestConfig): Promise<Answer> {
  try {
    const headers = { ...request.headers, [PROTOCOL_HEADER]: PROTOCOL };
    const answer = await axios.request<Answer>({ baseURL: address, timeout: TIMEOUT_MS, ...request, headers });
    // No route of the API answers with a page.
    if (String(answer.headers['content-type']).startsWith('text/html')) throw unreachable();
    return answer.data;
  } catch (error) {
    if (!isAxiosError<Partial<ErrorAnswer> | undefined>(error)) throw error;
    const { code, reason } = error.response?.data ?? {};
    // An answer without our error body came from something in between, such as a hotel's sign-in page.
    if (error.response && code && reason) throw new ApiError(error.response.status, code, reason);
    throw unreachable();
  }
}

export const sessionFrom = (address: string, { accessToken, refreshToken, user }: SessionAnswer): Session => ({
  address,
  accessToken,
  refreshToken,
  userId: user.id,
  orgId: user.orgId,
});

interface ApiSetting {
  session: Session;
  saveSession(session: Session): Promise<void>;
  /** Defaults shared by every request. */
  defaults?: AxiosRequestConfig;
}

/** The server, as one signed-in user. A 401 that it throws means the session is over. */
export class Api {
  private session: Session;
  private renewing: Promise<void> | null = null;

  constructor(private readonly setting: ApiSetting) {
    this.session = setting.session;
  }

  get address() {
    return this.session.address;
  }

  async request<Answer>(request: AxiosRequestConfig): Promise<Answer> {
    const used = this.session;
    try {
      return await this.send(request);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401 || error.code === 'deactivated') throw error;
      // Calls that fail together share one refresh.
      if (this.session === used) await (this.renewing ?? this.renew(() => this.refresh()));
      return this.send(request);
    }
  }

  /** Makes a call that ends this session and answers with another. Calls that it cuts off wait for the new one. */
  async replaceSession(request: AxiosRequestConfig) {
    await (this.renewing ?? this.renew(() => this.refresh()));
    await this.renew(() => this.send(request));
  }

  async revoke() {
    await send(this.address, {
      method: 'POST',
      url: '/auth/logout',
      data: { refreshToken: this.session.refreshToken },
    });
  }

  private send<Answer>(request: AxiosRequestConfig) {
    const headers = { ...request.headers, Authorization: `Bearer ${this.session.accessToken}` };
    return send<Answer>(this.session.address, { ...this.setting.defaults, ...request, headers });
  }

  private refresh() {
    const { address, refreshToken } = this.session;
    const request = { ...this.setting.defaults, method: 'POST', url: '/auth/refresh', data: { refreshToken } };
    return send<SessionAnswer>(address, request);
  }

  private renew(ask: () => Promise<SessionAnswer>) {
    const adopt = async (answer: SessionAnswer) => {
      const session = sessionFrom(this.address, answer);
      await this.setting.saveSession(session);
      this.session = session;
    };
    return (this.renewing = ask()
      .then(adopt)
      .finally(() => (this.renewing = null)));
  }
}
