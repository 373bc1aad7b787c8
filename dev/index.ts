// The dev entry: the real app, with stand-ins for what a browser or a laptop lacks.
/* eslint-disable @typescript-eslint/no-require-imports -- each side crashes if loaded on the other */
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

interface Side {
  Root: ComponentType;
}

if (Platform.OS === 'web') {
  const { Root } = require('./app/browser/Root') as Side;
  registerRootComponent(Root);
} else {
  const { Root } = require('./app/phone/Root') as Side;
  registerRootComponent(Root);
}
