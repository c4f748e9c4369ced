import { Platform } from 'react-native';

/** UIKit's dismissal animation takes up to 500 ms. */
const DISMISSAL_DURATION_MS = 600;

/**
 * The scanner, picker and share libraries do not wait for their view controller
 * to close. iOS never presents a `Modal` that opens during that animation.
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, DISMISSAL_DURATION_MS),
    );
  }
}
