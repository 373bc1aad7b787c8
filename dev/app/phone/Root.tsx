// The dev app on a phone.
import { ThemeProvider } from '@hereabouts/mobile/src/core/theme';
import { Launch } from '../Launch';
import { TuckedPanel } from '../panel/TuckedPanel';
import { adapters } from './adapters';

/** @public Required by the entry. */
export function Root() {
  return (
    <ThemeProvider choice="system">
      <Launch adapters={adapters} />
      <TuckedPanel adapters={adapters} />
    </ThemeProvider>
  );
}
