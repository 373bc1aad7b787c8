// The dev app in a browser.
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { RETURN_PATH } from '../../ports';
import { DevApp } from '../DevApp';
import { adapters } from './adapters';
import { i18n } from '@hereabouts/mobile/src/i18n';

maybeCompleteAuthSession();

// For the console and the screenshots: shows whatever is on screen in another language.
Object.assign(window, { showInLanguage: (language: string) => i18n.changeLanguage(language) });

export function Root() {
  if (location.pathname === RETURN_PATH) return null;
  return <DevApp adapters={adapters} />;
}
