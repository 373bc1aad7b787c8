// Links that lead into the app.

export interface Links {
  /** Offers the link to a path to other apps, after some words. */
  share: (text: string, path: string) => Promise<void>;
  /** Hears the link that started the app, if any, and each one opened later. */
  onOpen: (handle: (url: string) => void) => () => void;
}
