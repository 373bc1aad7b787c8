// A client that keeps the wire contract, behind a balancer that sends each try to the next process.
import { setTimeout as pause } from 'node:timers/promises';
import { area, connect, type Device } from '../support/sockets';

const WORTH_RETRYING = [undefined, 'unavailable'];

export function roam(routes: any[], room: string, firstRoute: number) {
  const messages = new Map();
  /** Anything but an outage, such as being signed out. */
  const refusals: string[] = [];
  let device: Device | undefined;
  let cursor = 0;
  let doubled = 0;
  let stopped = false;

  function merge(...arrived) {
    for (const message of arrived) {
      if (message.revision > (messages.get(message.id)?.revision ?? 0))
        messages.set(message.id, message);
    }
  }

  function accept(reply) {
    if (reply.error) throw Object.assign(new Error(), { data: reply.error });
    return reply;
  }

  async function retry(attempt: () => Promise<unknown>) {
    while (!stopped) {
      try {
        return await attempt();
      } catch (failure) {
        if (!WORTH_RETRYING.includes(failure.data?.code)) refusals.push(failure.data.code);
        await pause(50);
      }
    }
  }

  async function visit() {
    const route = routes[firstRoute++ % routes.length];
    const link = await connect(route);
    const lost = new Promise((resolve) => link.socket.once('disconnect', resolve));
    const announced = new Set();
    link.socket.on('message:update', merge).on('message:new', (...posted) => {
      merge(...posted);
      for (const { id, revision } of posted) {
        if (announced.has(id)) doubled++;
        announced.add(id);
        if (device === link) cursor = Math.max(cursor, revision);
      }
    });
    try {
      accept(await link.call('join', area(room)));
      const changes = accept((await route.get(`/areas/${room}/changes?since=${cursor}`)).body);
      merge(...changes.messages);
      [cursor, device] = [changes.revision, link];
      throw new Error(await lost);
    } finally {
      link.socket.close();
    }
  }
  void retry(visit);

  return {
    /** Tries until it is acknowledged. */
    call: (event: string, input: object) =>
      retry(async () => {
        if (!device?.socket.connected) throw new Error('Offline');
        return accept(await device.call(event, input)).message;
      }),
    messages: () => [...messages.values()].sort((a, b) => a.seq - b.seq),
    count: () => device?.heard('presence:count').at(-1)?.count,
    faults: () => ({ refusals, doubled }),
    stop: () => void (stopped = true),
  };
}
