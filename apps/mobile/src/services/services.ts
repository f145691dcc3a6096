import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { PlatformSignIn } from "./platform-sign-in";

export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** One value for each key, in their order. */
  read(keys: string[]): Promise<(string | null)[]>;
  /** Rejects when the store is full. */
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface Connectivity {
  /** Reports whether our API can be reached, and returns the way to stop. */
  subscribe(listener: (online: boolean) => void): () => void;
}

export interface ExportedFile {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  content: string;
}

export interface Exporter {
  /** Where there is no share sheet, the text is copied instead. */
  shareText(text: string): Promise<"shared" | "copied">;
  shareFile(file: ExportedFile): Promise<void>;
  /** Removes our copies of shared files, which wait for the other app to read them. */
  forgetFiles?(): void;
}

/** Everything outside the app. Only entry points choose what stands behind each. */
export interface Services {
  backend: Backend;
  billing: Billing;
  tokens: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  exporter: Exporter;
  deviceId(): Promise<string>;
  platformSignIn: PlatformSignIn | null;
}
