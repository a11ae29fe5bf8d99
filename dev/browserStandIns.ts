import type {PickedDocument} from '../app/services/documentPicker';
import {FakeDevice, FakeSearchKeyStore} from '../test/fakes/fakeDevice';
import {FakeDocumentPicker} from '../test/fakes/fakeDocumentPicker';

const SEARCH_KEY_ITEM = 'keychain.searchKey';

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Copies to the browser's clipboard, and shares by downloading a file. */
export class BrowserDevice extends FakeDevice {
  override copyText(text: string): void {
    super.copyText(text);
    void navigator.clipboard.writeText(text);
  }

  override async shareText(text: string): Promise<void> {
    await super.shareText(text);
    downloadFile('shared.md', text);
  }
}

export class BrowserDocumentPicker extends FakeDocumentPicker {
  private chosenDocument: FakeDocumentPicker['nextDocument'] = null;

  /** Opens the browser's dialog, unless a scenario has set nextDocument. */
  override async pickDocument(): Promise<PickedDocument | null> {
    if (this.nextDocument === this.chosenDocument) {
      const file = await chooseFile();
      this.chosenDocument = file
        ? {fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer())}
        : null;
      this.nextDocument = this.chosenDocument;
    }
    return super.pickDocument();
  }

  override async saveDocument(path: string): Promise<'saved' | 'cancelled'> {
    const result = await super.saveDocument(path);
    const savedDocument = this.savedDocuments.pop();
    if (savedDocument) {
      downloadFile(savedDocument.fileName, new Uint8Array(savedDocument.bytes));
    }
    return result;
  }
}

export class BrowserSearchKeyStore extends FakeSearchKeyStore {
  override async readKey(): Promise<string | null> {
    return localStorage.getItem(SEARCH_KEY_ITEM);
  }

  override async writeKey(key: string): Promise<void> {
    localStorage.setItem(SEARCH_KEY_ITEM, key);
  }

  override async deleteKey(): Promise<void> {
    localStorage.removeItem(SEARCH_KEY_ITEM);
  }
}
