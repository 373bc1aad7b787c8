// The dev app in a browser.
import { ThemeProvider } from '@hereabouts/mobile/src/core/theme';
import { i18n } from '@hereabouts/mobile/src/i18n';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useWindowDimensions } from 'react-native';
import { RETURN_PATH } from '../../ports';
import { Launch } from '../Launch';
import { TuckedPanel } from '../panel/TuckedPanel';
import { adapters } from './adapters';
import { Desk } from './Desk';
import { trapTab } from './tabTrap';
import './like-a-phone.css';

const DESK_WIDTH = 900;
const appAlone = window.parent !== window || sessionStorage.getItem('dev/panel') === 'hidden';

maybeCompleteAuthSession();
// Captured, because a text input keeps its keys from bubbling.
document.addEventListener('keydown', trapTab, true);

// For the console and the screenshots: shows whatever is on screen in another language.
Object.assign(window, { showInLanguage: (language: string) => i18n.changeLanguage(language) });

/** @public Required by the entry. */
export function Root() {
  const { width } = useWindowDimensions();
  if (location.pathname === RETURN_PATH) return null;
  if (appAlone) return <Launch adapters={adapters} />;

  return (
    <ThemeProvider choice="system">
      {width >= DESK_WIDTH ? (
        <Desk />
      ) : (
        <>
          <Launch adapters={adapters} />
          <TuckedPanel adapters={adapters} />
        </>
      )}
    </ThemeProvider>
  );
}
