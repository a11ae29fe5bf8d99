import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../../app/services/network/fileTransfer';
import type {FakeFileSystem} from './fakeFileSystem';

/**
 * Makes real HTTP requests with the semantics of the phone's transfer: it follows redirects,
 * overwrites the destination also for a range, resolves on an error status, and keeps no bytes of
 * an interrupted body.
 */
export class FakeFileTransfer implements FileTransfer {
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  async downloadToFile(request: TransferRequest, signal: AbortSignal): Promise<TransferResponse> {
    const {url, headers, destinationPath} = request;
    const httpResponse = await fetch(url, {headers, signal, cache: 'no-store'});
    const response = {
      statusCode: httpResponse.status,
      headers: Object.fromEntries(httpResponse.headers),
    };
    try {
      request.validateResponse(response);
    } catch (error) {
      await httpResponse.body?.cancel();
      throw error;
    }
    const body = new Uint8Array(await httpResponse.arrayBuffer());
    if (httpResponse.ok) {
      await this.fileSystem.deletePath(destinationPath);
      this.fileSystem.appendBytes(destinationPath, body);
    }
    return response;
  }
}
