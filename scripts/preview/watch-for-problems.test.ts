import { EventEmitter } from 'node:events';
import { watchForProblems } from './watch-for-problems';

it('reports only the requests that go beyond loopback', () => {
  const context = Object.assign(new EventEmitter(), { pages: () => [] });
  const report = jest.fn();
  watchForProblems(context, report);
  for (const url of [
    'http://127.0.0.1:80/',
    'blob:http://127.0.0.1/1',
    'data:,',
    'https://a.invalid/',
  ]) {
    context.emit('request', { url: () => url });
  }
  expect(report.mock.calls).toEqual([['Request beyond loopback: https://a.invalid/']]);
});
