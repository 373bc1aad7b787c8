// Everything that an entry point hands to the app.
import type { ComponentType } from 'react';
import type { Links } from './links';
import type { Locator } from './location';
import type { MapSurfaceProps } from './mapSurface';
import type { PhotoFiles } from './photos/files';
import type { MediaUpload } from './photos/upload';
import type { PushGateway } from './push';
import type { Realtime } from './realtime';

export interface TokenStore {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface JsonFiles {
  /** Lets the member save or send a file. */
  share: (name: string, json: string) => Promise<void>;
  /** Deletes the app's own copies of what was shared. */
  eraseCopies: () => void;
}

export interface Adapters {
  /** With no slash at the end. */
  serverUrl: string;
  /** Where the server's sign-in pages return to. */
  redirectUri: string;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  locate: Locator;
  createRealtime: (serverUrl: string, token: string) => Realtime;
  photoFiles: PhotoFiles;
  uploadMedia: MediaUpload;
  MapSurface: ComponentType<MapSurfaceProps>;
  links: Links;
  /** Left out by a build that has no push credentials. */
  push?: PushGateway;
  /** Opens the system's settings for this app. */
  openSettings: () => void;
  jsonFiles: JsonFiles;
  reportCrash: (error: unknown) => void;
}
