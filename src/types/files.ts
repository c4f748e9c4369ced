/** Named binary files. Callers pass bytes that are already encrypted. */
export interface FileStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves `null` when no file has that `name`. */
  get(name: string): Promise<Uint8Array | null>;
  /** Does nothing when no file has that `name`. */
  remove(name: string): Promise<void>;
}

/**
 * The app sandbox. Paths are absolute and have no URI scheme. A write to a
 * full disk rejects with the `storage_full` error code.
 */
export interface FileSystem {
  /** Persistent, and excluded from system backups. */
  dataDirectory: string;
  /** Holds only this app's temporary files, so it can be emptied at startup. */
  cacheDirectory: string;
  /** Creates missing parents. Does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The names of the files and directories directly inside `path`. */
  listDirectory(path: string): Promise<string[]>;
  hasPath(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves fewer than `length` bytes only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Does nothing when `path` is missing. */
  removePath(path: string): Promise<void>;
}

/** A private copy under `cacheDirectory`. The caller removes it after use. */
export interface ImportedFile {
  path: string;
  /** The name of the user's original. Never part of a path. */
  fileName: string;
}

export interface FilePicker {
  /** Resolves an empty array when the user cancels. */
  pickPdfFiles(): Promise<ImportedFile[]>;
  /** Resolves `null` when the user cancels. */
  pickBackupFile(): Promise<ImportedFile | null>;
  /** Copies the file that another app opened with this one. */
  importFile(url: string): Promise<ImportedFile>;
}

export type ScanResult =
  | { status: 'scanned'; jpegPages: Uint8Array[] }
  | { status: 'cancelled' | 'camera_denied' | 'unavailable' };

export interface JpegOptions {
  /** The limit for the longer edge. A smaller image keeps its size. */
  maxEdgePixels: number;
  /** 0 to 100. */
  quality: number;
}

export interface DocumentScanner {
  /** Leaves no file behind. */
  scanPages(): Promise<ScanResult>;
  /** The result displays in the same orientation as `jpegBytes`. */
  resizeJpeg(jpegBytes: Uint8Array, options: JpegOptions): Promise<Uint8Array>;
}

/** Both methods resolve when the sheet closes, which does not prove delivery. */
export interface ShareSheet {
  /** Every path in `paths` must be under `cacheDirectory`. */
  shareFiles(paths: string[], mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface CloudDirectoryLocation {
  /** A tree URI on Android, a bookmark on iOS. Valid across restarts. */
  uri: string;
  displayName: string;
}

export interface CloudDirectory {
  /** Resolves `null` when the user cancels. */
  pickDirectory(): Promise<CloudDirectoryLocation | null>;
  /** The store's methods reject while the directory is unreachable. */
  openFileStore(uri: string): FileStore;
}
