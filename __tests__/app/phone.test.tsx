import { readdirSync } from 'node:fs';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { go, openApp, shops, SLOW } from '../harness/phoneApp';
import { ROUTES } from '../harness/routes';

const openWith = (unrated: number) =>
  openApp([...shops(unrated), ...shops(9, { rating: 'worth_it' })]);

async function openDeck(unrated: number) {
  await openWith(unrated);
  fireEvent.press(screen.getByText('Start swiping'));
  await screen.findByTestId('top-card', {}, SLOW);
}

const swipeRight = () =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('deck-pan'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 300 },
      ...[120, 160, 210, 240].map((x) => ({ state: State.ACTIVE, absoluteX: x, absoluteY: 300 })),
      { state: State.END, absoluteX: 260, absoluteY: 300 },
    ]),
  );

const cardFace = () => within(screen.getByTestId('top-card')).getByHintText(/^Rate it/);

const rateByReader = (actionName: string) =>
  fireEvent(cardFace(), 'accessibilityAction', { nativeEvent: { actionName } });

test('a purchase is added, swiped, undone, regretted by a screen-reader action, tagged and counted in Insights', async () => {
  await openWith(0);
  fireEvent.press(screen.getByTestId('home-add-purchase'));
  fireEvent.changeText(await screen.findByTestId('amount'), '3,80');
  fireEvent.changeText(screen.getByTestId('merchant'), 'Night Market');
  fireEvent.press(screen.getByTestId('save-purchase'));
  fireEvent.press(await screen.findByText('Start swiping', {}, SLOW));

  const card = await screen.findByTestId('top-card', {}, SLOW);
  expect(within(card).getByText('$3.80')).toBeTruthy();
  await swipeRight();
  expect(await screen.findByText('You rated 1 purchase.')).toBeTruthy();
  fireEvent.press(screen.getByText('Undo'));
  await screen.findByTestId('top-card');
  rateByReader('regret');
  fireEvent.press(await screen.findByLabelText('Bored'));
  fireEvent.press(screen.getByLabelText('Social media'));
  fireEvent.press(await screen.findByText('See Insights', {}, SLOW));

  expect(await screen.findByTestId('regret-rate', {}, SLOW)).toHaveTextContent('10%');
  expect(await screen.findByLabelText('Social media: 1 regret', {}, SLOW)).toBeTruthy();
});

test('a swipe ticks once at the threshold, and its rating is announced', async () => {
  await openDeck(2);
  jest.mocked(selectionAsync).mockClear();
  await swipeRight();
  expect(await screen.findByText('2 of 2')).toBeTruthy();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Corner Shop: Worth it. Next: Corner Shop · $5.00',
    { priority: 'high' },
  );
});

test("a screen reader's focus follows its action to the next card, and stays on a button", async () => {
  await openDeck(3);
  const focus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  fireEvent.press(screen.getByLabelText('Neutral'));
  await screen.findByText('2 of 3');
  expect(focus).not.toHaveBeenCalled();
  rateByReader('worth_it');
  await screen.findByText('3 of 3');
  expect(
    focus.mock.calls.map(([view, event]: any) => [view.props.accessibilityHint, event]),
  ).toEqual([[cardFace().props.accessibilityHint, 'focus']]);
});

test('a double tap is told from two taps by the times of the touches, whatever the clock says', async () => {
  await openDeck(4);
  const tapCardAt = (timestamp: number) => {
    const nativeEvent = { pageX: 200, pageY: 300, timestamp };
    fireEvent(cardFace(), 'touchStart', { nativeEvent });
    fireEvent(cardFace(), 'touchEnd', {
      nativeEvent: { ...nativeEvent, timestamp: timestamp + 40 },
    });
    fireEvent.press(cardFace(), { nativeEvent });
  };
  tapCardAt(1000);
  jest.setSystemTime(Date.now() + 5000);
  tapCardAt(1250);
  expect(await screen.findByText('2 of 4')).toBeTruthy();
  jest.setSystemTime(Date.now() - 10_000);
  tapCardAt(1750);
  expect(await screen.findByText('3 of 4')).toBeTruthy();
});

test('the back swipe is off on the review screen', async () => {
  await openDeck(1);
  let node = screen.getByTestId('top-card');
  while (String(node.type) !== 'RNSScreen') node = node.parent!;
  expect(node.props).toMatchObject({ gestureEnabled: false, fullScreenSwipeEnabled: 'false' });
});

test('every route renders', async () => {
  const app = await openWith(1);
  const seen = [];
  for (const [route, words] of Object.entries(ROUTES)) {
    await go(route);
    expect((await screen.findAllByText(words, {}, SLOW)).length).toBeGreaterThan(0);
    seen.push(app.getSegments().join('/'));
  }
  const screens = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => file.replaceAll('\\', '/').replace(/(\/index)?\.tsx$/, ''));
  expect(new Set(seen)).toEqual(new Set(screens));
});
