export { onForegroundChange, useInForeground } from './foreground';
export { connectionStore, useConnection, useKeepConnected, type Connection } from './connection';
