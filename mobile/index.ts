// The release entry: builds the real adapters and hands them to the app.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './App';
import { phoneAdapters } from './native/adapters';
import { readBuildConfig } from './native/buildConfig';

void preventAutoHideAsync();

const adapters = phoneAdapters(readBuildConfig());
registerRootComponent(() => createElement(App, { adapters }));
