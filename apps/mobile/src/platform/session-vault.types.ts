/** Where the session token is kept between starts. */
export interface SessionVault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another tab signs in or out. Returns the way to stop. */
  watch(onChange: () => void): () => void;
}
