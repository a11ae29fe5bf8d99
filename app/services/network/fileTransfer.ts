export interface TransferResponse {
  statusCode: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A FileSystem path. An existing file is overwritten. */
  destinationPath: string;
  /** Called when the headers arrive. An exception stops the transfer, which rejects with it. */
  validateResponse(response: TransferResponse): void;
}

/** Writes an HTTP response body to a file without passing it through JS memory. */
export interface FileTransfer {
  /** Rejects on a dropped connection, a timeout or an abort. A non-2xx response resolves. */
  downloadToFile(request: TransferRequest, signal: AbortSignal): Promise<TransferResponse>;
}
