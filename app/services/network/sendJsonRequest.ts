import axios, {type AxiosResponse} from 'axios';
import {NetworkError} from './networkError';
import type {RequestController} from './requestController';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_RESPONSE_BYTES = 2_000_000;

export interface JsonRequest {
  url: string;
  params?: Record<string, string | number | boolean>;
  headers?: Record<string, string>;
  /** Makes the request a POST. */
  body?: object;
  /** Limits the whole exchange. The timeout option of axios is an idle timeout on iOS. */
  timeoutMs?: number;
  maxResponseBytes?: number;
}

export interface JsonResponse {
  statusCode: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Undefined when the response is not JSON. */
  body: unknown;
}

interface DownloadProgress {
  loaded: number;
  event?: {target?: {responseText: string} | null};
}

/** Android reports no byte count for a text response; the text's length is a lower bound of it. */
function getReceivedSize({loaded, event}: DownloadProgress): number {
  return Math.max(loaded, event?.target?.responseText.length ?? 0);
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createJsonResponse({status, headers, data}: AxiosResponse<string>): JsonResponse {
  const entries = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), `${value}`]);
  return {statusCode: status, headers: Object.fromEntries(entries), body: parseBody(data)};
}

/** The transport of NetworkGate. Aborts the controller when a time or size limit is exceeded. */
export async function sendJsonRequest(
  request: JsonRequest,
  controller: RequestController,
): Promise<JsonResponse> {
  const {timeoutMs = DEFAULT_TIMEOUT_MS, maxResponseBytes = DEFAULT_MAX_RESPONSE_BYTES} = request;
  const timeoutId = setTimeout(() => controller.abort('timeout'), timeoutMs);

  // The XMLHttpRequest adapter of axios ignores maxContentLength.
  function checkSize(receivedSize: number): void {
    if (receivedSize > maxResponseBytes) {
      controller.abort('tooLarge');
    }
  }

  const response = await axios
    .request<string>({
      url: request.url,
      method: request.body ? 'POST' : 'GET',
      params: request.params,
      headers: {Accept: 'application/json', 'Cache-Control': 'no-store', ...request.headers},
      data: request.body,
      responseType: 'text',
      validateStatus: null,
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: progress => checkSize(getReceivedSize(progress)),
    })
    .catch(() => {
      controller.assertNotAborted();
      throw new NetworkError('connectionFailed');
    })
    .finally(() => clearTimeout(timeoutId));

  // Progress events are throttled.
  checkSize(response.data.length);
  controller.assertNotAborted();
  return createJsonResponse(response);
}
