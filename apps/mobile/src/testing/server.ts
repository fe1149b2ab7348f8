import { analysesLeft, type Dish } from '@menu-calories/core';
import { AxiosError, CanceledError } from 'axios';

export function dish(name: string, kcalMin = 500, kcalMax = 700): Dish {
  const macros = { proteinMin: 30, proteinMax: 50, carbMin: 40, carbMax: 60, fatMin: 20, fatMax: 30 };
  const lists = { uncertainty: [], plate: [], tags: [], possibleTags: [], excludedBy: [] };
  return {
    id: name,
    name,
    course: 'main',
    kcalMin,
    kcalMax,
    confidence: 'medium',
    tagReasons: {},
    fitScore: 80,
    ...macros,
    ...lists,
  };
}

export const change = (dishId: string) => ({
  dishId,
  label: 'Sauce on the side',
  kcalDelta: -90,
  proteinDelta: 0,
  carbDelta: 0,
  fatDelta: -10,
});

/** `lost`, `timeout` and `hang` finish the analysis and charge for it, but the answer never reaches the phone. */
type Fault = 'error' | 'lost' | 'timeout' | 'hang' | 'no_menu_found';

const blank = () => ({
  reachable: true,
  /** Answers everything with this page, as a hotel's Wi-Fi does. */
  portal: undefined as { status: number } | undefined,
  faults: [] as Fault[],
  dishes: [dish('Grilled salmon'), dish('Chicken salad', 300, 500)],
  usedBefore: 0,
  plan: null as string | null,
  sellsPlus: true,
  charged: new Set<string>(),
  requests: [] as { call: string; config }[],
});

/** The API as an axios adapter, for faults that the real one cannot be made to have. */
export const server = blank();
export const resetServer = () => Object.assign(server, blank());
export const calls = () => server.requests.map(({ call }) => call);

export const serverEntitlement = () => ({
  isPlus: server.plan !== null,
  plan: server.plan as never,
  periodStart: server.plan && '2099-01-06T12:00:00.000Z',
  periodEnd: server.plan && '2099-02-06T12:00:00.000Z',
  usedThisPeriod: server.plan ? server.charged.size : 0,
  freeUsed: server.usedBefore + (server.plan ? 0 : server.charged.size),
});

const failure = (errorCode: string) => ({ status: 'failed', errorCode, message: errorCode });

async function analyse(config): Promise<[number, unknown]> {
  const [id] = config.data.getAll('id');
  const fault = server.faults.shift();
  if (fault === 'error') return [500, failure('server_error')];
  if (analysesLeft(serverEntitlement()) === 0) return [402, failure('quota_exhausted')];
  if (fault === 'no_menu_found') return [200, { ...failure(fault), cause: 'blurred' }];
  server.charged.add(id);
  if (fault === 'hang')
    await new Promise((_, reject) => config.signal.addEventListener('abort', () => reject(new CanceledError())));
  if (fault) throw new AxiosError(fault, fault === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK');
  return [200, { id, status: 'done', resultJson: JSON.stringify({ dishes: server.dishes }) }];
}

async function route(call: string, config): Promise<[number, unknown]> {
  if (call === 'POST /analyses') return analyse(config);
  if (call === 'POST /analyses/id/cancel') server.charged.delete(config.url.split('/')[2]);
  if (call === 'POST /analyses/id/make-it-fit')
    return [200, { modifications: [change(JSON.parse(config.data).dishId)] }];
  if (call === 'POST /entitlement/sync') {
    if (!server.sellsPlus) return [403, failure('billing_disabled')];
    server.plan = JSON.parse(config.data).receipt.plan;
  }
  return call.includes('/entitlement') ? [200, serverEntitlement()] : [204, ''];
}

export async function adapter(config) {
  if (!server.reachable) throw new AxiosError('Network Error', 'ERR_NETWORK');
  const call = `${config.method.toUpperCase()} ${config.url.replace(/[\da-f-]{36}/, 'id')}`;
  if (!server.portal) server.requests.push({ call, config });
  const [status, data] = server.portal ? [server.portal.status, '<html>Sign in</html>'] : await route(call, config);
  const response = { status, data, headers: {}, config, statusText: '' };
  if (status >= 400) throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, undefined, response);
  return response;
}
