import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  within,
} from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Input } from '@/components/ui/Input';
import { usePresentation } from '@/components/ui/modals';
import { Sheet } from '@/components/ui/Sheet';
import { ToastHost } from '@/components/ui/ToastHost';
import { startTranslations } from '@/i18n/start';
import { ask } from '@/stores/dialog';
import { trySave } from '@/stores/reportFailure';
import { showToast } from '@/stores/toast';
import { readLog } from '@/utils/logger';

import { phone } from '../fakes/phone';

startTranslations('en');
beforeEach(() => jest.useFakeTimers());
afterEach(() => wait(10_000));

/** In steps, since React starts a timer only once it has rendered. */
async function wait(ms: number) {
  for (let left = ms; left > 0; left -= 250) {
    await act(() => jest.advanceTimersByTimeAsync(250));
  }
}

const press = (name: string, nativeEvent?) =>
  act(async () =>
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent }),
  );

const app = (children?) => (
  <>
    {children}
    <ToastHost />
    <ConfirmDialog />
  </>
);

const sheet = (
  <Sheet
    scroll
    testID="sheet"
    title="Sheet"
    footer={<Button label="Save" />}
    onClose={() => {}}>
    <Input label="Memo" />
  </Sheet>
);

describe('a button', () => {
  test('ignores taps until its work has settled, and reports a failure', async () => {
    let fail;
    const onPress = jest.fn(() => new Promise((_, reject) => (fail = reject)));
    render(app(<Button label="Go" onPress={onPress} />));
    await press('Go');
    await press('Go');
    expect(onPress).toHaveBeenCalledTimes(1);
    await act(async () => fail(new RangeError('no')));
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Something went wrong/,
    );
    expect(readLog().at(-1)).toMatch('tap: RangeError');
    await press('Go');
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('that changes its label drops the second tap, and then works during the first one’s work', async () => {
    const at = timestamp => ({ pageX: 50, pageY: 50, timestamp });
    const stop = jest.fn();
    render(<Button label="Start" onPress={() => new Promise(() => {})} />);
    await press('Start', at(0));
    screen.rerender(<Button label="Stop" onPress={stop} />);
    await press('Stop', at(250));
    expect(stop).not.toHaveBeenCalled();
    await press('Stop', at(500));
    expect(stop).toHaveBeenCalledTimes(1);
  });
});

test('an Undo follows a sheet as it opens and closes, and works once', async () => {
  const onPress = jest.fn();
  render(app());
  act(() => showToast('info', 'Deleted', { label: 'Undo', onPress }));
  screen.rerender(app(sheet));
  expect(
    within(screen.getByLabelText('Sheet')).getByText('Undo'),
  ).toBeOnTheScreen();
  screen.rerender(app());
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  screen.rerender(app(sheet));
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a sheet and a dialog that iOS refuses appear once it can present them', async () => {
  phone.modals.refusing = true;
  render(app());
  let answer;
  await act(async () => {
    answer = ask({
      title: 'Use this date?',
      choices: [{ id: 'yes', label: 'Yes' }],
    });
  });
  await wait(1000);
  phone.modals.refusing = false;
  await wait(1000);
  await press('Yes');
  await wait(1000);
  expect(await answer).toBe('yes');

  phone.modals.refusing = true;
  screen.rerender(app(sheet));
  phone.modals.refusing = false;
  await wait(2000);
  const shown = screen.getByTestId('sheet');
  await wait(5000);
  expect(shown).toBeOnTheScreen();
});

test('a modal whose onShow reaches a busy app just after its retry is due is not mounted again', async () => {
  const { result } = renderHook(() => usePresentation(600));
  act(() => {
    jest.advanceTimersByTime(600);
    result.current.onShow();
  });
  await wait(2000);
  expect(result.current.attempt).toBe(0);
});

test('a form keeps its caret clear of the keyboard and of the footer that rides on it', () => {
  render(app(sheet));
  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: { layout: { height: 64 } },
  });
  let scroller = screen.getByLabelText('Memo');
  while (!scroller.props.bottomOffset) {
    scroller = scroller.parent;
  }
  expect(scroller.props.bottomOffset).toBeGreaterThan(64);
});

test.each([
  ['Error code 13: database or disk is full', /Free up some storage/],
  ['Error code 10: disk I/O error', /^Couldn't save. Please try again.$/],
])('a save that fails with "%s" says %p', async (message, said) => {
  render(app());
  await act(() => trySave(Promise.reject(new Error(message))));
  expect(screen.getByTestId('toast')).toHaveTextContent(said);
});
