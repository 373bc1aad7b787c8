import { createPace } from '../../../src/features/chat/sync/pace';

test('what queued up behind a slow drawing is drawn together, after a rest', () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  const spend = (ms: number) => clock.mockReturnValue(performance.now() + ms);
  const draw = jest.fn(() => spend(400));
  const pace = createPace(draw);

  for (let message = 0; message < 40; message++) {
    pace.request(1);
    jest.advanceTimersByTime(0);
  }
  expect(draw).toHaveBeenCalledTimes(1);

  spend(1000);
  jest.advanceTimersByTime(1000);
  expect(draw).toHaveBeenCalledTimes(2);
});
