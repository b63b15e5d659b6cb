import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { usePreventScreenCapture } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import {
  AppState,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { DURATIONS } from '@/constants/theme';
import * as crashReports from '@/services/crashReports';
import { ENDED_KEY, SESSION_KEY } from '@/services/session/stored';
import { showToast } from '@/utils/toast';
import { go, launch, openApp, pass, shops, SLOW, storeUser } from '../harness/phoneApp';

jest.mock('expo-screen-capture', () => ({ usePreventScreenCapture: jest.fn() }));

const ALSO_HIDDEN = { includeHiddenElements: true };
const modal = () => screen.UNSAFE_getByType(Modal);

async function openPurchase() {
  await openApp(shops(1));
  await go('/purchases');
  fireEvent.press(await screen.findByTestId('purchase-row', {}, SLOW));
  await pass(DURATIONS.sheet);
}

describe('a sheet', () => {
  test('gives way to the regret sheet inside the same modal, and Back closes that', async () => {
    await openPurchase();
    const first = modal().instance;
    fireEvent.press(within(modal()).getByText('Regret'));
    await pass(DURATIONS.sheet);
    expect(screen.getByTestId('regret-sheet')).toBeTruthy();
    expect(modal().instance === first).toBe(true);

    act(() => modal().props.onRequestClose());
    await pass(DURATIONS.sheet);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('stays one modal while regrets are tagged one after another', async () => {
    await openApp([...shops(8, { rating: 'worth_it' }), ...shops(2, { rating: 'regret' })]);
    await go('/insights');
    fireEvent.press(await screen.findByText(/^Tag 2/, {}, SLOW));
    const first = modal().instance;
    fireEvent.press(screen.getByText('Skip'));
    await pass(DURATIONS.sheet);
    expect(within(modal()).getByText(/2 of 2/)).toBeTruthy();
    expect(modal().instance === first).toBe(true);
  });

  test('takes a drag from its handle, and leaves after a long one', async () => {
    await openPurchase();
    const handle = screen.getByTestId('sheet-handle');
    // Otherwise the modal would claim the touch, and nothing inside it would hear the move.
    expect(handle.props.onStartShouldSetResponder()).toBe(true);
    let sheet = handle.parent!;
    while (!sheet.props.onMoveShouldSetResponderCapture) sheet = sheet.parent!;
    let time = 0;
    const finger = (previousPageY: number, currentPageY: number) => ({
      nativeEvent: { touches: [{}] },
      touchHistory: {
        numberActiveTouches: 1,
        indexOfSingleActiveTouch: 0,
        mostRecentTimeStamp: ++time,
        touchBank: [{ touchActive: true, currentTimeStamp: time, previousPageY, currentPageY }].map(
          (touch) => ({ ...touch, previousPageX: 0, currentPageX: 0 }),
        ),
      },
    });
    const drag = async (distance: number) => {
      act(() => {
        sheet.props.onStartShouldSetResponderCapture(finger(0, 0));
        expect(sheet.props.onMoveShouldSetResponderCapture(finger(0, 10))).toBe(true);
        sheet.props.onResponderGrant(finger(10, 10));
        sheet.props.onResponderMove(finger(10, distance));
        sheet.props.onResponderRelease(finger(distance, distance));
      });
      await pass(DURATIONS.sheet);
    };
    await drag(40);
    expect(modal()).toBeTruthy();
    await drag(150);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('rises above the keyboard, and scrolls to the note', async () => {
    await openPurchase();
    fireEvent.press(within(modal()).getByText('Regret'));
    await pass(DURATIONS.sheet);
    fireEvent.press(screen.getByText('Add a note'));
    expect(within(modal()).getByTestId('regret-note')).toBeTruthy();

    const frame = () => within(modal()).UNSAFE_getByType(KeyboardAvoidingView).children[0] as any;
    const note: any = { measureLayout: (_: unknown, found: any) => found(0, 412) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(note);
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await act(async () => {
      await frame().props.onLayout({
        persist() {},
        nativeEvent: { layout: { y: 0, height: 844 } },
      });
      if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates });
    });
    expect(frame().children[0]).toHaveStyle({ paddingBottom: 344 });
    expect(within(modal()).UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenLastCalledWith(
      {
        y: 400,
        animated: false,
      },
    );
  });

  test('shows a reminder over itself', async () => {
    await openPurchase();
    await act(async () => showToast('Time to rate'));
    expect(await within(modal()).findByText('Time to rate', ALSO_HIDDEN)).toBeTruthy();
  });
});

if (Platform.OS === 'ios') {
  test('toasts and the app switcher’s cover lie in the window, over Pause', async () => {
    const listen = jest.mocked(AppState.addEventListener).mockClear();
    await openApp([]);
    await go('/pause');
    const overlay = () => within(screen.UNSAFE_getByType(FullWindowOverlay));
    const become = (state: any) =>
      act(async () =>
        listen.mock.calls.forEach(([type, tell]) => type === 'change' && tell(state)),
      );
    await act(async () => showToast('Time to rate'));
    expect(await overlay().findByText('Time to rate')).toBeTruthy();
    await become('inactive');
    expect(overlay().getByTestId('switcher-cover')).toBeTruthy();
    await become('active');
    expect(overlay().queryByTestId('switcher-cover')).toBeNull();
  });
} else {
  test('the window is kept out of the app switcher from launch', async () => {
    jest.mocked(usePreventScreenCapture).mockClear();
    await openApp([]);
    expect(usePreventScreenCapture).toHaveBeenCalled();
  });

  test('the date dialog opens once, however often the form renders', async () => {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
    await openApp([]);
    await go('/purchases/new');
    fireEvent.press(await screen.findByLabelText(/^Date /));
    fireEvent.changeText(screen.getByTestId('amount'), '12');
    await pass(60_000);
    expect(open).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();

    await act(async () => open.mock.calls[0]![0].onValueChange!({} as any, new Date(2020, 2, 1)));
    expect(screen.getByText('1 March 2020')).toBeTruthy();
    expect(screen.getByTestId('amount')).toHaveDisplayValue('12');
  });
}

describe('the keychain', () => {
  test('signs nobody in after the app was removed and installed again', async () => {
    await storeUser(shops(1));
    const copy = { userId: 'other', email: 'other@example.com' };
    await SecureStore.setItemAsync(ENDED_KEY, JSON.stringify([{ tokenDigest: 'a', copy }]));
    await AsyncStorage.clear();
    launch();
    expect(await screen.findByTestId('email', {}, SLOW)).toBeTruthy();
    expect(await SecureStore.getItemAsync(SESSION_KEY)).toBeNull();
    expect(await SecureStore.getItemAsync(ENDED_KEY)).toBeNull();
  });

  test('keeps the session of 0.1.0, which left no mark of its install', async () => {
    await storeUser(shops(1));
    await AsyncStorage.removeItem('coach.installed');
    launch();
    expect(await screen.findByTestId('home-streak', {}, SLOW)).toBeTruthy();
  });
});

describe('a store build', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    Object.assign(globalThis, { __DEV__: true });
  });

  test.each([
    ['', /built without EXPO_PUBLIC_API_URL/],
    ['http://coach.example.com', /does not start with https/],
    ['https://coach.example.com', 'Start swiping'],
  ])('with the address "%s" shows %s', async (address, words) => {
    await storeUser(shops(1));
    process.env.EXPO_PUBLIC_API_URL = address;
    Object.assign(globalThis, { __DEV__: false });
    launch();
    expect(await screen.findByText(words, {}, SLOW)).toBeTruthy();
  });
});

describe('a screen that fails to render', () => {
  const broken = () => {
    throw new Error('Corner Shop broke it');
  };
  let logged: jest.SpyInstance;
  beforeEach(() => {
    logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => logged.mockRestore());

  test('says so and is reported, and Retry brings back the app with its unsent purchase', async () => {
    const report = jest.spyOn(crashReports, 'reportFailure');
    await openApp([], { broken });
    fireEvent.press(screen.getByTestId('home-add-purchase'));
    fireEvent.changeText(await screen.findByTestId('amount'), '4');
    fireEvent.changeText(screen.getByTestId('merchant'), 'Kiosk');
    fireEvent.press(screen.getByTestId('save-purchase'));
    await screen.findByText('Start swiping');

    await go('/broken');
    expect(await screen.findByText('Something went wrong')).toBeTruthy();
    expect(screen.queryByText(/broke it/)).toBeNull();
    expect(report).toHaveBeenCalledWith('render_error', expect.any(Error));
    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByTestId('home-unrated', {}, SLOW)).toHaveTextContent(/1/);
    expect(await screen.findByText(/1 change waiting/)).toBeTruthy();
  });

  test('can be left when the app was opened at it', async () => {
    await storeUser([]);
    launch({ broken }, '/broken');
    fireEvent.press(await screen.findByText('Go to Home', {}, SLOW));
    expect(await screen.findByTestId('home-streak', {}, SLOW)).toBeTruthy();
  });
});
