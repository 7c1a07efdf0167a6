import type { Transport, TransportRequest } from './types';

/** In a browser only XMLHttpRequest reports how much of an upload has gone. */
async function upload(url: string, request: TransportRequest): Promise<Response> {
  const xhr = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    xhr.open(request.method, url);
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => total && request.onProgress?.(loaded / total);
    xhr.onload = resolve;
    xhr.onerror = xhr.onabort = () => reject(new Error('The upload got no answer'));
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(request.body);
  });
  return new Response(xhr.responseText || null, { status: xhr.status });
}

export const transport = ((url, request) =>
  request.onProgress ? upload(url, request) : fetch(url, request)) satisfies Transport;

export const defaultServer: string | null = location.origin;
