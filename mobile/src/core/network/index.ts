export { onForegroundChange, useInForeground } from './foreground';
export { connectionStore, useConnection, useKeepConnected } from './connection';
