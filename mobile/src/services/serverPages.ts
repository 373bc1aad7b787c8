// Opens one of the server's public pages in the app's browser.
import { PAGE_PATHS } from '@hereabouts/common';
import { openBrowserAsync } from 'expo-web-browser';

export type ServerPage = keyof typeof PAGE_PATHS;

export function openServerPage(serverUrl: string, page: ServerPage, language: string) {
  return openBrowserAsync(`${serverUrl}${PAGE_PATHS[page]}?ui_locales=${language}`);
}
