// A server clock that runs like the real one, and that a test can move ahead.
export function createRunningClock() {
  let ahead = 0;
  const now = () => Date.now() + ahead;
  const waiting = new Set<() => void>();

  function after(ms: number, run: () => void) {
    const due = now() + ms;
    let timer: NodeJS.Timeout;
    function cancel() {
      clearTimeout(timer);
      waiting.delete(wind);
    }
    function wind() {
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          cancel();
          run();
        },
        Math.max(0, due - now()),
      ).unref();
    }
    waiting.add(wind);
    wind();
    return cancel;
  }

  return {
    now: () => new Date(now()),
    after,
    every(ms: number, run: () => void) {
      let cancel = after(ms, function repeat() {
        cancel = after(ms, repeat);
        run();
      });
      return () => cancel();
    },
    /** Each timer that comes due fires once. Go back, post and return to write older history. */
    advance(ms: number) {
      ahead += ms;
      waiting.forEach((wind) => wind());
    },
  };
}
