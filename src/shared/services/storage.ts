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
  set(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Permanent files, known by name alone because their folder can move. */
export interface Files {
  names(): Promise<string[]>;
  writeBase64(name: string, base64: string): Promise<void>;
  readBase64(name: string): Promise<string>;
  remove(name: string): Promise<void>;
}
