import {
  act,
  configure,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../App';
import type { CalendarDate } from '../src/domain/calendarDate';
import { FakeDatePicker, FakePdfView } from './fakes/nativeViews';
import type { TestDevice } from './testDevice';

type Name = string | RegExp;

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

configure({ asyncUtilTimeout: 15_000 });

// The preset's version calls `jest.now()`, which fails the run if the file's tests have ended.
Object.assign(globalThis, {
  requestAnimationFrame: (callback: (time: number) => void) =>
    setTimeout(() => callback(Date.now()), 0),
});

// The app runs on real timers and I/O, so its updates also arrive between actions.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export function renderApp({ platform }: TestDevice) {
  return render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App
        platform={{
          ...platform,
          DatePicker: FakeDatePicker,
          PdfView: FakePdfView,
        }}
      />
    </SafeAreaProvider>,
  );
}

// Each action waits until its control is on screen.

export async function pressButton(name: Name): Promise<void> {
  await pressControl('button', name);
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch',
  name: Name,
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEventAsync.press(control);
}

export async function typeText(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(
  fieldLabel: string,
  date: CalendarDate,
): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await typeText('Date picker', date);
}

/** Presses a sheet's button that closes the sheet. */
export async function confirmSheet(buttonName: Name): Promise<void> {
  await pressButton(buttonName);
  await waitUntilSheetCloses();
}

/** Opens the sheet of a field, row or chip, and chooses one of its options. */
export async function chooseOption(
  buttonName: Name,
  optionName: Name,
): Promise<void> {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
  await waitUntilSheetCloses();
}

export async function waitUntilTextDisappears(text: Name): Promise<void> {
  // Comparing a number spares Jest from formatting an element at each attempt.
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function waitUntilSheetCloses(): Promise<void> {
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0),
  );
}

export async function suspendApp(
  { events }: TestDevice,
  seconds: number,
): Promise<void> {
  await act(() => Promise.resolve(seconds).then(events.suspendApp));
}
