export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and resolves its result rows, keyed by column name. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  hasDatabase(): Promise<boolean>;
  /**
   * Opens or creates the database with `keyHex`, 64 hexadecimal digits.
   * Rejects unless the cipher is active and the key decrypts the file.
   */
  openDatabase(keyHex: string): Promise<SqlConnection>;
  /** Renames the closed database's files by appending `suffix`. */
  archiveDatabase(suffix: string): Promise<void>;
}

export interface Keystore {
  /** Resolves `null` only when no entry exists. Any other failure rejects. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, secret: string): Promise<void>;
}

/** Unencrypted storage, for non-sensitive settings only. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
