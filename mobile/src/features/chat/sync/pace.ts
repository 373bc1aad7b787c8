// Decides when live changes are drawn. A quiet room shows each at once. A crowd, which nobody can
// read as fast as it talks, is drawn once a second, and waits for a typist to pause.
import { SECOND } from '@hereabouts/common';

// React Native has it, and its types leave it out. Unlike the date, it never jumps.
declare const performance: { now: () => number };

const REST = { perMessage: 100, longest: SECOND };
const FOR_TYPIST = { fromMessages: 4, pause: 600, longest: 10 * SECOND };

export function createPace(draw: () => void) {
  let requested = false;
  let newMessages = 0;
  let drawnAt = -Infinity;
  let typedAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dueAt(): number {
    const rested = drawnAt + Math.min(REST.longest, Math.max(1, newMessages) * REST.perMessage);
    if (newMessages < FOR_TYPIST.fromMessages) return rested;
    return Math.max(rested, Math.min(typedAt + FOR_TYPIST.pause, drawnAt + FOR_TYPIST.longest));
  }

  function drawNow(): void {
    clearTimeout(timer);
    [requested, newMessages] = [false, 0];
    draw();
    timer = setTimeout(rest, 0);
  }

  // It starts once React is done. A slow phone would spend it drawing, and never catch up.
  function rest(): void {
    [timer, drawnAt] = [undefined, performance.now()];
    if (requested) drawWhenDue();
  }

  function drawWhenDue(): void {
    const wait = dueAt() - performance.now();
    if (wait > 0) timer = setTimeout(drawWhenDue, wait);
    else drawNow();
  }

  return {
    drawNow,
    noteTyping: (): void => void (typedAt = performance.now()),

    /** Asks for a drawing that adds this many messages. */
    request(count: number): void {
      requested = true;
      newMessages += count;
      if (timer === undefined) drawWhenDue();
    },
  };
}
