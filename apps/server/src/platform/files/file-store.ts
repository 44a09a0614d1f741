/** Private storage for photos, pictures and bank files. Keys are made by the server, such as `kyc/<id>`. */
export interface FileStore {
  /** Returns once the bytes are durable. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  delete(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}
