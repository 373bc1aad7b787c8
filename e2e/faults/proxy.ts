// One phone's bad connection, between two loopback ports.
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';

const CHANCE = { lostAcknowledgement: 0.06, lostReply: 0.1 };
const LONGEST_DELAY_MS = 80;
const ACKNOWLEDGEMENT = '43';

export async function startProxy(serverPort: number, random: () => number) {
  const links = new Set<Socket>();
  const faults = { active: true, cuts: 0, lostAcknowledgements: 0, lostReplies: 0 };
  const strikes = (chance: number) => faults.active && random() < chance;

  async function* towardsPhone(chunks: AsyncIterable<Buffer>) {
    let frames: Buffer | undefined;
    for await (const chunk of chunks) {
      if (frames) frames = Buffer.concat([frames, chunk]);
      else if (chunk.includes('101 Switching Protocols')) {
        const headEnd = chunk.indexOf('\r\n\r\n') + 4;
        frames = chunk.subarray(headEnd);
        yield chunk.subarray(0, headEnd);
      } else {
        // A late reply is overtaken by the live events that follow it.
        if (faults.active) await pause(random() * LONGEST_DELAY_MS);
        if (strikes(CHANCE.lostReply)) throw new Error(`Lost reply ${++faults.lostReplies}`);
        yield chunk;
      }

      for (let frame; frames && (frame = firstFrame(frames));) {
        frames = frames.subarray(frame.bytes.length);
        if (frame.type === ACKNOWLEDGEMENT && strikes(CHANCE.lostAcknowledgement))
          faults.lostAcknowledgements++;
        else yield frame.bytes;
      }
    }
  }

  const proxy = createServer({ noDelay: true }, (phone) => {
    links.add(phone);
    const server = connect({ host: '127.0.0.1', port: serverPort, noDelay: true });
    pipeline(phone, server, towardsPhone, phone, () => links.delete(phone));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function cut() {
    if (links.size > 0) faults.cuts++;
    links.forEach((link) => link.destroy());
  }
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    faults,
    cut,
    close() {
      proxy.close();
      cut();
    },
  };
}

/** A server's WebSocket frame (RFC 6455, 5.2), once all of it is there, and its socket.io type. */
function firstFrame(buffer: Buffer) {
  const shortLength = buffer[1] & 0x7f;
  const start = { 126: 4, 127: 10 }[shortLength] ?? 2;
  if (buffer.length < start) return undefined;
  const end =
    start +
    (start === 2 ? shortLength : start === 4 ? buffer.readUInt16BE(2) : buffer.readUInt32BE(6));
  if (buffer.length < end) return undefined;
  return {
    bytes: buffer.subarray(0, end),
    type: buffer.toString('latin1', start, Math.min(end, start + 2)),
  };
}
