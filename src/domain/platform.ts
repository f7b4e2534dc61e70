import type { Moment } from './time';
import type { Fix } from './track';

export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite connection: expo-sqlite in the app, better-sqlite3 under Node. */
export interface SqlConnection {
  /** Runs any number of statements. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
}

/** A SQLite file other than the app's own. A browser holds it in memory, and writes it back only if told to. */
export interface SqlFile extends SqlConnection {
  close(options?: { save: boolean }): Promise<void>;
}

export interface Device {
  now(): Moment;
  newId(): string;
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
  /** Up to `length` bytes: fewer only at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** An empty database if the file is not there. */
  openSql(path: string): Promise<SqlFile>;
  /** Makes it the schema `file` of that connection, until the function given back is called. */
  attachSql(connection: SqlConnection, path: string): Promise<SqlFile['close']>;
  /** The largest file that can be taken in: of any kind, and to be opened by `openSql`. */
  limits: { anyBytes: number; sqlBytes: number };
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
  /** All of it, unless told which part. */
  read(offset?: number, length?: number): Promise<Uint8Array<ArrayBuffer>>;
}
