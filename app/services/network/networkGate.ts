import type {NetworkFeature} from '../../domain/networkActivity';
import type {FileTransfer, TransferRequest, TransferResponse} from './fileTransfer';
import type {NetworkActivityLog} from './networkActivityLog';
import {RequestController} from './requestController';
import {type JsonRequest, type JsonResponse, sendJsonRequest} from './sendJsonRequest';
import {transferFile} from './transferFile';

export interface NetworkPolicy {
  isConnected: boolean;
  isAllowed: Record<NetworkFeature, boolean>;
}

interface GatedRequest {
  feature: NetworkFeature;
  url: string;
  signal?: AbortSignal;
}

/**
 * The app's only access to the network. A request starts only when the policy allows it and the
 * activity log has stored it, and is aborted as soon as the policy stops allowing it.
 */
export class NetworkGate {
  private readonly transfer: FileTransfer;
  private readonly activityLog: NetworkActivityLog;
  private readonly runningRequests = new Map<RequestController, NetworkFeature>();
  private policy: NetworkPolicy | null = null;

  constructor(transfer: FileTransfer, activityLog: NetworkActivityLog) {
    this.transfer = transfer;
    this.activityLog = activityLog;
  }

  /** Nothing is allowed before the first call. */
  setPolicy(policy: NetworkPolicy): void {
    this.policy = policy;
    this.abortDisallowedRequests();
  }

  /** Resolves for every status code. Rejects with a NetworkError when there is no response. */
  requestJson(request: JsonRequest & GatedRequest): Promise<JsonResponse> {
    return this.runRequest(request, controller => sendJsonRequest(request, controller));
  }

  /** Transfers with the same downloadId share one activity entry until endDownload is called. */
  downloadToFile(
    {downloadId, ...request}: TransferRequest & {downloadId: string},
    signal: AbortSignal,
  ): Promise<TransferResponse> {
    return this.runRequest(
      {feature: 'download', url: request.url, signal, downloadId},
      controller => transferFile(this.transfer, request, controller),
    );
  }

  endDownload(downloadId: string): Promise<void> {
    return this.activityLog.endDownload(downloadId);
  }

  private async runRequest<Result>(
    {feature, url, signal, downloadId}: GatedRequest & {downloadId?: string},
    sendRequest: (controller: RequestController) => Promise<Result>,
  ): Promise<Result> {
    const controller = new RequestController();
    const handleAbort = (): void => controller.abort('aborted');
    if (signal?.aborted) {
      handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);
    this.runningRequests.set(controller, feature);
    this.abortDisallowedRequests();
    try {
      controller.assertNotAborted();
      await this.activityLog.recordRequest(feature, url, downloadId);
      controller.assertNotAborted();
      return await sendRequest(controller);
    } finally {
      this.runningRequests.delete(controller);
      signal?.removeEventListener('abort', handleAbort);
    }
  }

  private abortDisallowedRequests(): void {
    for (const [controller, feature] of this.runningRequests) {
      if (!this.policy?.isAllowed[feature]) {
        controller.abort('disabled');
      } else if (!this.policy.isConnected) {
        controller.abort('offline');
      }
    }
  }
}
