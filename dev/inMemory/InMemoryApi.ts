import { Hono } from 'hono';

import type {
  Alarm,
  CitySide,
  DeviceCredentials,
  ErrorResponse,
  SpikeSubscription,
} from '../../src/api/generated';
import type { HttpService } from '../../src/services/types';
import { createApiFixtures, createSignInResult, INSTRUMENTS } from './fixtures';

export interface RecordedRequest {
  /** For example `PUT /v1/push-token`. */
  route: string;
  headers: Headers;
  body: unknown;
}

type RouteHandler = (request: RecordedRequest) => Response | Promise<Response>;

export function createErrorResponse(status: number, error: ErrorResponse): Response {
  return Response.json(error, { status });
}

/** Serves typed fixtures on the real routes, without a network. It repeats no server rule. */
export class InMemoryApi implements HttpService {
  readonly baseUrl = 'https://api.test';
  readonly requests: RecordedRequest[] = [];
  fixtures = createApiFixtures();
  signInResult = createSignInResult();
  isReachable = true;
  /** Server time minus device time. */
  clockOffsetMs = 0;

  private readonly handlers: { routePrefix: string; handler: RouteHandler }[] = [];
  private readonly router = new Hono()
    .basePath('/v1')
    .get('/instruments', ({ json }) => json(Object.values(INSTRUMENTS)))
    .post('/devices', ({ json }) =>
      json({ deviceId: 'device-1', deviceToken: 'device-token' } satisfies DeviceCredentials),
    )
    .put('/devices/current', ({ body }) => body(null, 204))
    .on('POST', ['/auth/email-code', '/auth/sign-out'], ({ body }) => body(null, 204))
    .on('POST', ['/auth/email-code/verify', '/auth/google'], ({ json }) => json(this.signInResult))
    .on(['GET', 'PATCH'], '/me', ({ json }) => json(this.signInResult.user))
    .delete('/me', ({ body }) => body(null, 204))
    .on(['PUT', 'DELETE'], '/push-token', ({ body }) => body(null, 204))
    .get('/alarms', ({ json }) => json(this.fixtures.alarms))
    .put('/alarms/:id', async ({ json, req }) => {
      const alarm: Alarm = { ...(await req.json()), triggeredAt: null, id: req.param('id') };
      this.fixtures.alarms = [...this.fixtures.alarms.filter(({ id }) => id !== alarm.id), alarm];
      return json(alarm);
    })
    .get('/spike-subscriptions', ({ json }) => json(this.fixtures.spikeSubscriptions))
    .put('/spike-subscriptions/:code', async ({ json, req }) => {
      const subscription: SpikeSubscription = {
        ...(await req.json()),
        instrumentCode: req.param('code'),
      };
      this.fixtures.spikeSubscriptions.push(subscription);
      return json(subscription);
    })
    .get('/owner/shop/side', ({ json }) => json('european' satisfies CitySide))
    .post('/owner/shop/autopilot/preview', ({ json }) => json([]))
    .all('/owner/shop/*', ({ json }) => json(this.fixtures.ownerShop))
    .get('/polls', ({ json }) => json(this.fixtures.polls))
    .post('/polls/:id/vote', ({ json }) => json(this.fixtures.polls[0]))
    .get('/rates', ({ json }) => json(this.fixtures.rates))
    .get('/shops', ({ json }) => json(this.fixtures.shops))
    .get('/instruments/:code/history', ({ json, req }) =>
      json(filterByInstrument(this.fixtures.history, req.param('code'))),
    )
    .get('/instruments/:code/quotes', ({ json, req }) =>
      json(filterByInstrument(this.fixtures.quotes, req.param('code'))),
    )
    .get('/instruments/:code/bank-rates', ({ json, req }) =>
      json(filterByInstrument(this.fixtures.bankRates, req.param('code'))),
    )
    .get('/shops/:id/quotes', ({ json, req }) =>
      json(this.fixtures.quotes.filter(({ shopId }) => shopId === req.param('id'))),
    )
    .get('/shops/:id', ({ json, req, notFound }) => {
      const shop = this.fixtures.shops.find(({ id }) => id === req.param('id'));
      return shop ? json(shop) : notFound();
    });

  /** Scripts the answer to every route that starts with `routePrefix`. The newest script wins. */
  handleRoute(routePrefix: string, handler: RouteHandler): void {
    this.handlers.unshift({ routePrefix, handler });
  }

  findRequests(routePrefix: string): RecordedRequest[] {
    return this.requests.filter(({ route }) => route.startsWith(routePrefix));
  }

  async fetch(request: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');

    const route = `${request.method} ${new URL(request.url).pathname}`;
    const isJson = request.headers.get('content-type') === 'application/json';
    const recordedRequest = {
      route,
      headers: request.headers,
      body: isJson ? await request.clone().json() : undefined,
    };
    this.requests.push(recordedRequest);

    const script = this.handlers.find(({ routePrefix }) => route.startsWith(routePrefix));
    const response = await new Promise<Response>((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(request.signal.reason));
      Promise.resolve(script ? script.handler(recordedRequest) : this.router.fetch(request)).then(
        resolve,
        reject,
      );
    });
    response.headers.set('date', new Date(Date.now() + this.clockOffsetMs).toUTCString());
    return response;
  }
}

function filterByInstrument<Row extends { instrumentCode: string }>(
  rows: Row[],
  code: string,
): Row[] {
  return rows.filter(({ instrumentCode }) => instrumentCode === code);
}
