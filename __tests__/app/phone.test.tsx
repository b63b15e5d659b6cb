import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DURATIONS } from '@/constants/theme';
import { localDay } from '@/rules/days';
import { device } from '@/services/device';
import { emptyState } from '@/services/storage/parts';
import { Saver } from '@/services/storage/saver';
import { applyChanges } from '@/store/tables';

const SLOW = { timeout: 20_000 };
const HOUR = 3_600_000;

/** Opens the app in airplane mode, with nine rated purchases on the phone and any unrated ones. */
async function openApp(unrated = 0) {
  await AsyncStorage.clear();
  device.connection.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const purchase = {
    source: 'manual',
    merchant: 'Corner Shop',
    amountMinor: 500,
    currency: 'USD',
    date: localDay(Date.now()),
    category: 'dining',
    rating: 'worth_it',
  };
  const changes: any[] = [
    {
      kind: 'settings',
      id: 'settings',
      updatedAt: 1,
      data: { currency: 'USD', reminderTime: '20:00', focusCategories: [], onboarded: true },
    },
    ...Array.from({ length: 9 + unrated }, (_, index) => ({
      kind: 'purchase',
      id: `p${index}`,
      updatedAt: 1,
      data: index < 9 ? purchase : { ...purchase, rating: 'unrated' },
    })),
  ];
  const empty = emptyState();
  await new Saver(AsyncStorage, 'user', empty).save({
    ...empty,
    hasPulled: true,
    tables: applyChanges(empty.tables, changes),
  });
  await device.secrets.setItem(
    'coach.session',
    JSON.stringify({ userId: 'user', email: 'me@example.com', token: 'token' }),
  );
  renderRouter('./app');
  await screen.findByTestId('home-streak', {}, SLOW);
}

test('a purchase is added, swiped, undone, regretted by a screen-reader action, tagged and counted in Insights', async () => {
  await openApp();
  fireEvent.press(screen.getByTestId('home-add-purchase'));
  fireEvent.changeText(await screen.findByTestId('amount'), '3,80');
  fireEvent.changeText(screen.getByTestId('merchant'), 'Night Market');
  fireEvent.press(screen.getByTestId('save-purchase'));
  fireEvent.press(await screen.findByText('Start swiping', {}, SLOW));

  const card = await screen.findByTestId('top-card', {}, SLOW);
  expect(within(card).getByText('$3.80')).toBeTruthy();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('deck-pan'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 300 },
      { state: State.ACTIVE, absoluteX: 150, absoluteY: 300 },
      { state: State.END, absoluteX: 260, absoluteY: 300 },
    ]),
  );
  expect(await screen.findByText('You rated 1 purchase.')).toBeTruthy();
  fireEvent.press(screen.getByText('Undo'));
  fireEvent(await screen.findByTestId('top-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'regret' },
  });
  fireEvent.press(await screen.findByLabelText('Sad'));
  expect(screen.getByLabelText('Sad')).not.toBeSelected();
  await act(async () => jest.advanceTimersByTime(DURATIONS.doubleTap));
  fireEvent.press(screen.getByLabelText('Bored'));
  fireEvent.press(screen.getByLabelText('Social media'));
  fireEvent.press(await screen.findByText('See Insights', {}, SLOW));

  expect(await screen.findByTestId('regret-rate', {}, SLOW)).toHaveTextContent('10%');
  expect(await screen.findByLabelText('Social media: 1 regret', {}, SLOW)).toBeTruthy();
}, 180_000);

test('the deck prepared behind Home opens, ticks once at the threshold and announces the rating', async () => {
  await openApp(2);
  await screen.findByText('1 of 2', { includeHiddenElements: true }, SLOW);
  expect(screen.queryByText('1 of 2')).toBeNull();
  fireEvent.press(screen.getByText('Start swiping'));
  await screen.findByTestId('top-card', {}, SLOW);
  expect(screen.getAllByText('1 of 2', { includeHiddenElements: true })).toHaveLength(1);

  jest.mocked(selectionAsync).mockClear();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('deck-pan'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 300 },
      ...[120, 160, 210, 240, 260].map((x) => ({
        state: State.ACTIVE,
        absoluteX: x,
        absoluteY: 300,
      })),
      { state: State.END, absoluteX: 260, absoluteY: 300 },
    ]),
  );
  expect(await screen.findByText('2 of 2')).toBeTruthy();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Corner Shop: Worth it. Next: Corner Shop · $5.00',
    { priority: 'high' },
  );
}, 180_000);

test("a screen reader's focus follows its action to the next card, and stays on a button", async () => {
  await openApp(3);
  fireEvent.press(screen.getByText('Start swiping'));
  await screen.findByTestId('top-card', {}, SLOW);
  const focus = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  fireEvent.press(screen.getByLabelText('Neutral'));
  await screen.findByText('2 of 3');
  expect(focus).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('top-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'worth_it' },
  });
  await screen.findByText('3 of 3');
  expect(focus.mock.calls.map(([view, event]) => [view.props.testID, event])).toEqual([
    ['top-card', 'focus'],
  ]);
}, 180_000);

const lastAnnouncement = () =>
  jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall?.[0];

/** On an iPhone, the UI thread's `performance.now` is ahead by all the time spent asleep. */
async function tapCardAfterSleep() {
  const uiClock = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + HOUR);
  const spot = { absoluteX: 200, absoluteY: 300 };
  await act(async () => {
    fireGestureHandler(getByGestureTestId('deck-pan'), [
      { state: State.BEGAN, ...spot },
      { state: State.FAILED, ...spot },
    ]);
    fireGestureHandler(getByGestureTestId('deck-tap'), [spot]);
    uiClock.mockRestore();
    jest.advanceTimersByTime(DURATIONS.doubleTap);
  });
}

test('a double tap is told from a tap on a phone that has slept, or whose clock was set back', async () => {
  await openApp(4);
  fireEvent.press(screen.getByText('Start swiping'));
  await screen.findByTestId('top-card', {}, SLOW);
  fireEvent.press(screen.getByLabelText('Worth it'));
  await tapCardAfterSleep();
  expect(lastAnnouncement()).toMatch(/^Corner Shop: Worth it/);

  jest.setSystemTime(Date.now() - HOUR);
  await tapCardAfterSleep();
  expect(lastAnnouncement()).toMatch(/^Corner Shop: Neutral/);
}, 180_000);

test('the back swipe is off on the review screen', async () => {
  await openApp(1);
  fireEvent.press(screen.getByText('Start swiping'));
  let node = await screen.findByTestId('top-card', {}, SLOW);
  while (node.type !== 'RNSScreen') node = node.parent!;
  expect(node.props).toMatchObject({ gestureEnabled: false, fullScreenSwipeEnabled: 'false' });
}, 180_000);

test('every route renders', async () => {
  await openApp();
  const expected = {
    '/insights': '1 more rating to unlock',
    '/learn': 'Only two left',
    '/goals': 'Longest streak',
    '/review': 'All caught up',
    '/purchases': 'Unrated',
    '/purchases/new': 'Add purchase',
    '/purchases/p1': 'Edit purchase',
    '/pause': /One minute between/,
    '/subscriptions': 'No subscriptions found',
    '/settings': 'Hourly pay',
    '/settings/accounts': 'No linked accounts',
    '/lessons/countdown': 'Page 1 of 6',
    '/goal/new': 'New goal',
    '/evidence?kind=category&value=dining': '0 regrets in 9 rated purchases',
    '/nowhere': 'There is nothing here',
  };
  for (const [route, words] of Object.entries(expected)) {
    await act(async () => router.navigate(route));
    expect(await screen.findByText(words, {}, SLOW)).toBeTruthy();
  }
}, 180_000);
