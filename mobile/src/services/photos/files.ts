// The photo files on this device.

export interface PhotoFiles {
  /** A picked file in a form that this platform can decode. A phone decodes HEIC by itself. */
  decodable: (uri: string) => Promise<string>;
  /** A file's length, and enough of its first bytes to tell its format. */
  inspect: (uri: string) => Promise<{ bytes: number; signature: Uint8Array }>;
  /** Deletes a working copy, such as the picker's. */
  release: (uri: string) => void;
  /** Moves a working copy to where it outlasts a restart. */
  keep: (uri: string, name: string) => Promise<void>;
  /** Where a kept file is now, or null. Only its name lasts: iOS moves the folder at an update. */
  find: (name: string) => Promise<string | null>;
  remove: (name: string) => Promise<void>;
  /** Deletes every working copy, and every kept file but these. */
  keepOnly: (names: readonly string[]) => Promise<void>;
}
