export interface TokenStore {
  /** Null when there is no token, or when it cannot be read. */
  read(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** A write is on disk when its promise resolves, and rejects when it is not. */
export interface KeyValueStorage {
  keys(): Promise<string[]>;
  get(key: string): Promise<string | null>;
  /** Writes all of the values or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Permanent files, known by name alone because their folder can move. */
export interface Files {
  writeBase64(name: string, base64: string): Promise<void>;
  readBase64(name: string): Promise<string>;
  /** Succeeds when the file is already gone. */
  remove(name: string): Promise<void>;
}
