import { expect } from '@playwright/test';
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import type { Language } from '../../src/i18n/language';

const START_TIMEOUT_MS = 90_000;

/** The real server behind its dev entry, on a PostgreSQL database of its own. */
export class DevServer {
  readonly url: string;
  private readonly childProcess: ChildProcess;

  constructor(port: number) {
    this.url = `http://localhost:${port}`;
    this.childProcess = spawn(
      'poetry',
      ['-C', 'server', 'run', 'python', '-m', 'dev.temporary_server'],
      {
        env: { ...process.env, API_PORT: String(port) },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
  }

  async waitUntilReady() {
    await expect(() => this.sendRequest('GET', '/ready')).toPass({
      timeout: START_TIMEOUT_MS,
      intervals: [200],
    });
  }

  async stopProcess() {
    this.childProcess.kill('SIGINT');
    await once(this.childProcess, 'exit');
  }

  async sendRequest(method: string, path: string, body?: unknown, token?: string) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** `acceptance` has fixed values and pauses the simulator; `demo` has 220 live shops. */
  async loadFixture(name: 'acceptance' | 'demo' | 'empty') {
    await this.sendRequest('POST', `/dev/fixtures/${name}`);
  }

  async getLatestEmailCode(): Promise<string> {
    const [email] = await this.sendRequest('GET', '/dev/emails');
    return email.subject.slice(-6);
  }

  async createSessionToken(email: string): Promise<string> {
    const result = await this.sendRequest('POST', '/v1/auth/google', {
      idToken: `test-login:${email}`,
    });
    return result.sessionToken;
  }

  async setUserLanguage(email: string, locale: Language) {
    await this.sendRequest(
      'PATCH',
      '/v1/me',
      { locale, theme: 'system' },
      await this.createSessionToken(email),
    );
  }

  async setRate(instrumentCode: string, buy: number, sell: number) {
    await this.sendRequest('POST', '/dev/simulator', { rates: [{ instrumentCode, buy, sell }] });
  }
}
