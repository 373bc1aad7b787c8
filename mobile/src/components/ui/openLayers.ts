// The sheets and dialogs that are open. Android's back button and Escape close the topmost.
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

const useLayers = create<{ closers: (() => void)[] }>(() => ({ closers: [] }));

/** Counts the calling component as an open layer for as long as it is mounted. */
export function useOpenLayer(onClose: () => void): void {
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    const close = () => requestClose();
    useLayers.setState(({ closers }) => ({ closers: [...closers, close] }));
    return () =>
      useLayers.setState(({ closers }) => ({
        closers: closers.filter((other) => other !== close),
      }));
  }, []);
}

/** Listens for the way back on behalf of the topmost layer, and tells whether there is one. */
export function useTopLayer(): boolean {
  const close = useLayers(({ closers }) => closers.at(-1));
  useEffect(
    () => close && (Platform.OS === 'web' ? onEscape(close) : onHardwareBack(close)),
    [close],
  );
  return close !== undefined;
}

function onHardwareBack(close: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => subscription.remove();
}

type KeyListener = (event: { key: string }) => void;
declare const document: Record<
  'addEventListener' | 'removeEventListener',
  (type: 'keydown', listener: KeyListener, capture: true) => void
>;

function onEscape(close: () => void) {
  const listener: KeyListener = ({ key }) => {
    if (key === 'Escape') close();
  };
  // Captured, because a text input keeps its keys from bubbling.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
