import {backend} from './backend';

export function client(token = undefined, url = backend.url) {
  async function send(method, path, body = undefined) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const {status, headers} = response;
    return headers.get('content-type')?.includes('json')
      ? {status, headers, body: await response.json()}
      : {status, headers, body: Buffer.from(await response.arrayBuffer())};
  }

  return {
    get: path => send('GET', path),
    post: (path, body = undefined) => send('POST', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: path => send('DELETE', path),
  };
}

export function refusal(status, code, message = /./) {
  return {status, body: {code, message: expect.stringMatching(message)}};
}
