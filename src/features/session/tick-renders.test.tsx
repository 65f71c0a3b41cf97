import { act, configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { createNodeServices } from '../../../dev/node/node-services';
import { addOpenSets, databasePath, settle } from '../../../test/support/app';
import { reps } from '../../../test/support/workouts';
import { minimiseRest } from '../../actions/active-session';
import { createApp } from '../../app/create-app';

configure({ asyncUtilTimeout: 240_000 });

/** A row makes its handlers anew whenever it renders. */
const rowHandlers = () => screen.getAllByRole('checkbox').map((box) => box.props.onKeyDown);

test('a tick renders its own row and the next, which it outlines, and no other', async () => {
  const { Root, context } = createApp(createNodeServices({ path: databasePath() }));
  for (const variationId of ['pull-up.standard', 'dip.standard', 'push-up.standard']) {
    await addOpenSets(context, variationId, [reps(5), reps(6), reps(5), reps(5)]);
  }
  await minimiseRest(context);
  await render(<Root />);

  async function rowsRenderedByTicking(name) {
    const [box] = await screen.findAllByRole('checkbox', { name });
    await act(() => settle(context));
    const before = rowHandlers();
    expect(before).toHaveLength(12);
    await fireEvent.press(box);
    await screen.findByRole('checkbox', { name, checked: true });
    await act(() => settle(context));
    return rowHandlers().flatMap((handler, row) => (handler === before[row] ? [] : row));
  }

  try {
    expect(await rowsRenderedByTicking('Set 1 done')).toEqual([0, 1]);
    expect(await rowsRenderedByTicking('Set 2 done')).toEqual([1, 2]);
  } finally {
    await screen.unmount();
    await context.store.close();
  }
});
