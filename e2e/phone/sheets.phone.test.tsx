import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { shareAsync } from 'expo-sharing';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import { shareFile } from '@/platform/share';
import { Screen, Sheet } from '@/ui';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sheet = (title: string) => (
  <View>
    <Sheet key={title} title={title} onClose={() => {}}>
      {null}
    </Sheet>
  </View>
);
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeAll(() => jest.useFakeTimers());
afterEach(async () => {
  await cleanupAsync();
  await pass(1000);
});

test('on iOS, a sheet that replaces another waits until that one has closed', async () => {
  render(sheet('Eerste'));
  await pass(0);
  expect(screen.queryByText('Eerste')).not.toBeNull();

  screen.rerender(sheet('Tweede'));
  await pass(300);
  expect(screen.queryByText('Tweede') === null).toBe(Platform.OS === 'ios');
  await pass(300);
  expect(screen.queryByText('Tweede')).not.toBeNull();
});

test('on iOS, the share sheet waits until a question has closed', async () => {
  render(sheet('Toch delen?'));
  await pass(0);
  screen.unmount();

  void shareFile({ name: 'uren.csv', mimeType: 'text/csv', content: 'uren' });
  await pass(300);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await pass(300);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a screen scrolls to the focused field only when the keyboard would hide it', () => {
  const field = { measureLayout: (_content, measured) => measured(0, 400, 300, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<Screen title="Kosten" />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const shrinkTo = (height: number) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

  shrinkTo(600);
  expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
  shrinkTo(300);
  expect(scroller.instance.scrollTo).toHaveBeenCalledWith({ y: 196 });
});
