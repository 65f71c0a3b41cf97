import { act, renderHook } from '@testing-library/react-native';
import { loadOnDemand } from './load-on-demand';

test('loads once, when first used, and hands the module to all who wait', async () => {
  let finish;
  const load = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  const { useModule } = loadOnDemand(load);
  expect(load).not.toHaveBeenCalled();

  const callers = [await renderHook(useModule), await renderHook(useModule)];
  const given = () => callers.map(({ result }) => result.current);
  expect(given()).toEqual([undefined, undefined]);

  await act(() => finish('stills'));
  callers.push(await renderHook(useModule));
  expect(given()).toEqual(['stills', 'stills', 'stills']);
  expect(load).toHaveBeenCalledTimes(1);
});

test('reports a failure, and tries again for the next caller', async () => {
  const load = jest.fn().mockRejectedValueOnce('gone').mockResolvedValue('stills');
  const { useModule, preload } = loadOnDemand(load);
  expect(await preload()).toMatchObject({ cause: 'gone' });
  expect((await renderHook(useModule)).result.current).toBe('stills');
});
