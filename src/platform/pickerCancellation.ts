import { errorCodes } from '@react-native-documents/picker';
import { getNativeErrorCode } from './nativeErrors';

/** The picker rejects when the user cancels. Rethrows every other `error`. */
export function ignorePickerCancellation(error: unknown): null {
  if (getNativeErrorCode(error) === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
