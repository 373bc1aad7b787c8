import { DAY, HOUR, MINUTE, SECOND } from '@hereabouts/common';
import { act, renderHook } from '@testing-library/react-native';
import { i18n, useFormat } from '../../src/i18n';

const NOW = new Date(2027, 2, 10, 0, 30).getTime();

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  [-5 * MINUTE, 'now', 'Today'],
  [59 * SECOND, 'now', 'Today'],
  [18 * MINUTE, '18 min ago', 'Today'],
  [HOUR, '1 h ago', 'Yesterday'],
  [DAY, '1 day ago', 'Yesterday'],
  [6 * DAY, '6 days ago', 'Thursday'],
  [7 * DAY, 'Mar 3, 2027', 'Mar 3, 2027'],
])('%d ms ago reads "%s", under "%s"', (age, time, day) => {
  const format = renderHook(useFormat).result.current;
  expect(format.relativeTime(NOW - age, NOW)).toBe(time);
  expect(format.dayLabel(NOW - age, NOW)).toBe(day);
});

test('dates, plurals and numbers follow a change of language', async () => {
  const { result } = renderHook(useFormat);
  await act(() => i18n.changeLanguage('de'));

  expect(result.current.joinDate(NOW)).toBe('März 2027');
  expect(result.current.relativeTime(NOW - 2 * DAY, NOW)).toBe('vor 2 Tagen');
  expect(result.current.number(1234.56, 1)).toBe('1.234,6');
});
