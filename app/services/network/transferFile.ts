import {isDiskFullError} from '../../database/errors';
import type {FileTransfer, TransferRequest, TransferResponse} from './fileTransfer';
import {NetworkError} from './networkError';
import type {RequestController} from './requestController';

/**
 * The download transport of NetworkGate. An exception from validateResponse and a disk-full error
 * pass through; every other failure becomes a NetworkError.
 */
export async function transferFile(
  fileTransfer: FileTransfer,
  request: TransferRequest,
  controller: RequestController,
): Promise<TransferResponse> {
  let isResponseInvalid = false;

  function validateResponse(response: TransferResponse): void {
    try {
      request.validateResponse(response);
    } catch (error) {
      isResponseInvalid = true;
      throw error;
    }
  }

  try {
    return await fileTransfer.downloadToFile({...request, validateResponse}, controller.signal);
  } catch (error) {
    controller.assertNotAborted();
    if (isResponseInvalid || isDiskFullError(error)) {
      throw error;
    }
    throw new NetworkError('connectionFailed');
  }
}
