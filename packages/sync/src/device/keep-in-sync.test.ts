import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepInSync } from './keep-in-sync';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function start(answer) {
  const startsMs = [];
  const sync = async () => {
    startsMs.push(Date.now());
    return answer();
  };
  return { startsMs, ...keepInSync({ sync, subscribe: () => () => {}, getState: () => ({ lastPosition: 0 }) }) };
}

test('retries back off up to a minute, and never end', async () => {
  const { startsMs, stop } = start(() => 'offline');
  await vi.advanceTimersByTimeAsync(60 * 60_000);
  stop();
  const pausesMs = startsMs.slice(1).map((ms, index) => ms - startsMs[index]);
  expect(pausesMs[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...pausesMs.slice(7))).toBeGreaterThanOrEqual(30_000);
  expect(Math.max(...pausesMs)).toBeLessThanOrEqual(60_000);
  expect(pausesMs.length).toBeGreaterThan(60);
});

test('nudges during a round lead to exactly one more, at once', async () => {
  const { startsMs, nudge, stop } = start(() => new Promise((resolve) => setTimeout(resolve, 100, 'online')));
  nudge();
  nudge();
  await vi.advanceTimersByTimeAsync(1000);
  expect(startsMs).toHaveLength(2);
  stop();
  await vi.advanceTimersByTimeAsync(10 * 60_000);
  expect(startsMs).toHaveLength(2);
});

test('a write during the round that finds the signal again is sent right after it', async () => {
  let state = { connection: 'offline', lastPosition: 0 };
  const subscribe = vi.fn(() => () => {});
  function change(changes) {
    state = { ...state, ...changes };
    subscribe.mock.calls[0][0]();
  }
  const sync = vi.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    change({ connection: 'online' });
    return 'online';
  });
  const { stop } = keepInSync({ sync, subscribe, getState: () => state });
  change({ lastPosition: 1 });
  await vi.advanceTimersByTimeAsync(1000);
  stop();
  expect(sync).toHaveBeenCalledTimes(2);
});
