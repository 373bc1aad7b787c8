// A PushGateway whose system, and whose member, a test plays.
import { act } from '@testing-library/react-native';

export function memoryPush({ permission = 'unasked', answer = 'granted', launchedBy = null } = {}) {
  const system = { permission };
  const receivers = new Set();
  const openers = new Set();
  const tell = (handlers) => (id: string) =>
    act(async () => handlers.forEach((handle) => handle({ id })));

  return {
    system,
    arrive: tell(receivers),
    tap: tell(openers),

    platform: 'android',
    register: jest.fn(async () => 'device-token'),
    show: jest.fn(async () => {}),
    dismissAll: jest.fn(async () => {}),
    permission: async () => system.permission,
    askPermission: jest.fn(async () => void (system.permission = answer)),
    onReceive(handle) {
      receivers.add(handle);
      return () => receivers.delete(handle);
    },
    onOpen(handle) {
      openers.add(handle);
      // At every launch, as Android does when it rebuilds the task that a tap began.
      if (launchedBy) handle({ id: launchedBy });
      return () => openers.delete(handle);
    },
  };
}
