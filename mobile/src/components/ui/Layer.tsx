// Draws a sheet or a dialog over the screens, in the theme of the place that opened it.
import { Portal } from '@gorhom/portal';
import { useId, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from '../../core/theme';
import { useOpenLayer } from './openLayers';

interface Props {
  onClose: () => void;
  /** Lets the content linger after its owner has gone, until `remove` is called. */
  onLeave?: (remove: () => void) => void;
  children: ReactNode;
}

export function Layer({ onClose, onLeave, children }: Props) {
  const { scheme } = useTheme();
  // The portal lists its layers without keys, so one would lose its state when another left.
  const key = useId();
  useOpenLayer(onClose);

  return (
    <Portal handleOnUnmount={onLeave}>
      <ThemeProvider key={key} choice={scheme}>
        {children}
      </ThemeProvider>
    </Portal>
  );
}
