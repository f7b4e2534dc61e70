import type { Fix } from './track';

export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export interface SqlConnection {
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

export type LocationAccess = 'granted' | 'undecided' | 'denied' | 'approximate' | 'off';

export interface LocationListener {
  fixes(batch: Fix[]): Promise<void>;
  access(access: LocationAccess): void;
}

/** A file being written. Paths are relative to the app's own folder. */
interface FileSink {
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

export interface FileStore {
  create(path: string): Promise<FileSink>;
  /** A file or a folder; nothing happens if it is not there. */
  remove(path: string): Promise<void>;
}

/** The ways in which a file can leave the device, always by the user's hand. */
export interface Sharing {
  /** A browser downloads; a phone opens its share sheet. */
  verb: 'Share' | 'Download';
  share(path: string): Promise<void>;
  email?(paths: string[], subject: string): Promise<void>;
}

/** A file that the user chose. Its size is known before any of it is read. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}
