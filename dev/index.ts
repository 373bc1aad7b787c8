// The dev entry: the real app, with stand-ins for what a browser or a laptop lacks.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import type { Root } from './app/browser/Root';

// Required, not imported: each side loads modules that crash on the other.
const side = (
  Platform.OS === 'web' ? require('./app/browser/Root') : require('./app/phone/Root')
) as { Root: typeof Root };

registerRootComponent(side.Root);
