import { refusalSchema } from '@ponleu/contract';
import { recordServerTime } from '@/store/server-clock';
import { ApiRefusal, NetworkError } from './errors';

/** Counted from the last progress, so a slow upload or download that is still moving completes. */
const TIMEOUT_MS = 20_000;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
  responseType?: 'text' | 'blob';
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function sendXhr(request: HttpRequest): Promise<XMLHttpRequest> {
  const { method, url, headers, body, responseType = 'text', signal, onUploadProgress } = request;
  const xhr = new XMLHttpRequest();
  const abortRequest = (): void => xhr.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, TIMEOUT_MS);
  };

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    xhr.onload = () => resolve(xhr);
    xhr.onerror = () => reject(new NetworkError('Connection failed'));
    xhr.ontimeout = xhr.onabort = () =>
      reject(new NetworkError('Request timed out or was aborted'));
    xhr.upload.onprogress = ({ loaded, total }) => {
      restartTimer();
      if (total > 0) onUploadProgress?.(loaded / total);
    };
    if (responseType === 'blob') xhr.onprogress = restartTimer;
    xhr.open(method, url);
    xhr.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    signal?.addEventListener('abort', abortRequest);
    restartTimer();
    xhr.send(body);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  });
}

/** A body that is not JSON comes from a proxy or a captive portal, and not from the API. */
function parseJson(text: string, status: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new NetworkError(`Response is not JSON: status=${status}`);
  }
}

async function readRefusal(xhr: XMLHttpRequest): Promise<ApiRefusal> {
  const body = xhr.response as string | Blob;
  const text = typeof body === 'string' ? body : await new Response(body).text();
  const refusal = refusalSchema.safeParse(parseJson(text, xhr.status));
  if (!refusal.success) throw new NetworkError(`Response is not a refusal: status=${xhr.status}`);
  const retryAfterSeconds = Number(xhr.getResponseHeader('retry-after')) || null;
  return new ApiRefusal(xhr.status, refusal.data, retryAfterSeconds);
}

/** Makes one attempt. Resolves with parsed JSON, a Blob, or undefined for status 204. */
export async function sendHttpRequest(request: HttpRequest): Promise<unknown> {
  const xhr = await sendXhr(request);
  const serverTime = xhr.getResponseHeader('x-server-time');
  if (serverTime) recordServerTime(new Date(serverTime));
  if (xhr.status >= 400) throw await readRefusal(xhr);
  if (xhr.status === 204) return undefined;
  return request.responseType === 'blob' ? xhr.response : parseJson(xhr.response, xhr.status);
}
