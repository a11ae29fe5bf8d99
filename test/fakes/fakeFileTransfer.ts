import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../../app/services/network/fileTransfer';
import type {FakeFileSystem} from './fakeFileSystem';

export class FakeFileTransfer implements FileTransfer {
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  async downloadToFile(request: TransferRequest, signal: AbortSignal): Promise<TransferResponse> {
    const httpResponse = await fetch(request.url, {headers: request.headers, signal});
    const response = {
      statusCode: httpResponse.status,
      headers: Object.fromEntries(httpResponse.headers),
    };
    request.validateResponse(response);
    await this.fileSystem.deletePath(request.destinationPath);
    this.fileSystem.appendBytes(
      request.destinationPath,
      new Uint8Array(await httpResponse.arrayBuffer()),
    );
    return response;
  }
}
