import { randomUUID } from 'node:crypto';

export interface UploadOptions extends Pick<RequestInit, 'signal'> {
  /** Replaces form fields; `undefined` leaves one out. */
  fields?: Record<string, string | undefined>;
  headers?: Record<string, string>;
}

export function uploadForm(images: Buffer | Buffer[], fields: UploadOptions['fields'] = {}) {
  const day = { kcalTarget: '2000', proteinTargetG: '100', remainingKcal: '1400', remainingProteinG: '70' };
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), kind: 'menu', ...day, exclusions: '', ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  for (const image of [images].flat()) form.append('image', new Blob([image], { type: 'image/jpeg' }), 'page.jpg');
  return form;
}

/** One install's view of the API. */
export function createClient(url: string, installId: string = randomUUID()) {
  async function call(method: string, path: string, { headers, ...init }: RequestInit = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { authorization: `Bearer ${installId}`, ...headers },
      ...init,
    });
    const text = await response.text();
    const body = text ? JSON.parse(text) : undefined;
    // "402 quota_exhausted", "200 done" or "204"
    const outcome = [response.status, body?.errorCode ?? body?.status].filter(Boolean).join(' ');
    return { status: response.status, headers: response.headers, body, outcome };
  }
  const post = (path: string, json: unknown) =>
    call('POST', path, { headers: { 'content-type': 'application/json' }, body: JSON.stringify(json) });

  return {
    installId,
    call,
    upload: (images: Buffer | Buffer[], { fields, ...init }: UploadOptions = {}) =>
      call('POST', '/analyses', { body: uploadForm(images, fields), ...init }),
    cancel: (id: string) => call('POST', `/analyses/${id}/cancel`),
    makeItFit: (id: string, dishId: string, remainingKcal?: number) =>
      post(`/analyses/${id}/make-it-fit`, { dishId, remainingKcal }),
    buy: (plan = 'monthly', id: string = randomUUID()) => post('/entitlement/sync', { receipt: { id, plan } }),
    entitlement: async () => (await call('GET', '/entitlement')).body,
  };
}

export type ApiClient = ReturnType<typeof createClient>;
