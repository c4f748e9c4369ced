import type { Page } from '@playwright/test';

export function removeDocumentFiles(page: Page): Promise<void> {
  return page.evaluate(() => {
    const fileSystem = window.previewDevice?.platform.fileSystem;
    return fileSystem?.removePath(`${fileSystem.dataDirectory}/documents`);
  });
}

/** Keeps each operation that reads a file in progress. */
export function stallFileReads(page: Page): Promise<void> {
  return page.evaluate(() => {
    const fileSystem = window.previewDevice?.platform.fileSystem;
    if (fileSystem) {
      fileSystem.readFile = () => new Promise(() => undefined);
    }
  });
}
