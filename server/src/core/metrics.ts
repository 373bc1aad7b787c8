// Prometheus metrics, on a port of their own. No label may name an area or a member.
import fastify from 'fastify';
import type { Redis } from 'ioredis';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

const SECONDS = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

export type Metrics = ReturnType<typeof createMetrics>;

export function createMetrics(pool: Pool, redis: Redis | undefined) {
  const register = new Registry();
  const endpoint = fastify().get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });

  const named = (name: string, help: string) => ({
    name: `hereabouts_${name}`,
    help,
    registers: [register],
  });
  const sample = (name: string, help: string, read: () => number) =>
    new Gauge({
      ...named(name, help),
      collect() {
        this.set(read());
      },
    });

  sample('database_waiting', 'Queries waiting for a connection', () => pool.waitingCount);
  if (redis)
    sample('redis_up', '1 while Redis is connected', () => Number(redis.status === 'ready'));

  return {
    /** Adds a gauge that is read at each scrape. */
    sample,
    requests: new Histogram({
      ...named('request_seconds', 'Time to answer an HTTP request'),
      labelNames: ['method', 'route', 'status'],
      buckets: SECONDS,
    }),
    calls: new Histogram({
      ...named('call_seconds', 'Time to answer a socket event'),
      labelNames: ['event', 'outcome'],
      buckets: SECONDS,
    }),
    batches: new Histogram({
      ...named('batch_writes', 'Posts and votes in one commit'),
      buckets: [1, 2, 5, 20, 100],
    }),
    deliveries: new Counter(named('deliveries_total', 'Messages handed to sockets')),
    droppedLinks: new Counter({
      ...named('dropped_links_total', 'Connections cut for flooding or for not reading'),
      labelNames: ['reason'],
    }),

    /** Returns the address. */
    serve(host: string, port: number): Promise<string> {
      collectDefaultMetrics({ register });
      return endpoint.listen({ host, port });
    },
    close: (): Promise<undefined> => endpoint.close(),
  };
}
