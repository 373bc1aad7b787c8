// The dev app on a phone.
import { DevApp } from '../DevApp';
import { adapters } from './adapters';

export function Root() {
  return <DevApp adapters={adapters} />;
}
