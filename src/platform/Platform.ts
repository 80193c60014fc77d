import type {ComponentType} from 'react';
import type {ThemeSetting} from '@core/user/records';

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export interface SqlDatabase {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Applies all of `statements` or none of them. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

/** The app's private directory of database files. */
export interface DatabaseStorage {
  listFiles(): Promise<string[]>;
  getFileSize(name: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  copyBundledDatabase(
    name: string,
    onProgress: (copiedBytes: number) => void,
  ): Promise<void>;
  /** Atomic. `newName` must not exist. */
  renameFile(name: string, newName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
  openDatabase(name: string): Promise<SqlDatabase>;
}

export interface ExampleFrameProps {
  /** A self-contained page. */
  html: string;
  title: string;
  backgroundColor: string;
  onError: () => void;
}

/** Everything that the app needs from the device. */
export interface Platform {
  storage: DatabaseStorage;
  /** `path` is relative to the bundled content directory. */
  readBundledText(path: string): Promise<string>;
  copyToClipboard(text: string): Promise<void>;
  /** Themes what the system draws: the keyboard, its bars and the next launch screen. */
  setSystemTheme(theme: ThemeSetting): void;
  /** The theme to draw in until the settings have been read. */
  getLaunchTheme(): ThemeSetting;
  ExampleFrame: ComponentType<ExampleFrameProps>;
}
