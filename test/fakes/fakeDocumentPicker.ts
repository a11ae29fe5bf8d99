import type {DocumentPicker, PickedDocument} from '../../app/services/documentPicker';
import type {FakeFileSystem} from './fakeFileSystem';

interface FakeDocument {
  fileName: string;
  bytes: Uint8Array;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The document that the user picks. Null cancels the dialog. */
  nextDocument: FakeDocument | null = null;
  cancelsSave = false;
  readonly savedDocuments: FakeDocument[] = [];
  private readonly fileSystem: FakeFileSystem;

  constructor(fileSystem: FakeFileSystem) {
    this.fileSystem = fileSystem;
  }

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.nextDocument) {
      return null;
    }
    const {fileName, bytes} = this.nextDocument;
    return {
      uri: `content://documents/${encodeURIComponent(fileName)}`,
      fileName,
      sizeBytes: bytes.length,
      isLocalCopy: false,
    };
  }

  async copyDocument(document: PickedDocument, destinationPath: string): Promise<void> {
    if (!this.nextDocument) {
      throw new Error(`ENOENT: ${document.uri}`);
    }
    this.fileSystem.appendBytes(destinationPath, this.nextDocument.bytes);
  }

  async saveDocument(path: string): Promise<'saved' | 'cancelled'> {
    if (this.cancelsSave) {
      return 'cancelled';
    }
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    this.savedDocuments.push({fileName, bytes: this.fileSystem.getFile(path)});
    return 'saved';
  }
}
