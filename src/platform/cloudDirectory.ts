import {
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { AppError } from '../domain/errors';
import type { CloudDirectory } from '../types/files';
import { getNativeErrorCode } from './nativeErrors';
import { ignorePickerCancellation } from './pickerCancellation';
import { NativeCloudDirectory } from './specs/NativeCloudDirectory';

/** Omits the native message, which can contain the user's directory names. */
function throwUnreachableError(error: unknown): never {
  throw new AppError(
    'cloud_directory_unreachable',
    `Directory access failed with code ${getNativeErrorCode(error) ?? 'unknown'}`,
  );
}

export const cloudDirectory: CloudDirectory = {
  async pickDirectory() {
    const directory = await pickDirectory({
      requestLongTermAccess: true,
    }).catch(ignorePickerCancellation);
    if (directory === null) {
      return null;
    }
    // On iOS the native module starts its own scoped access from the bookmark.
    await releaseSecureAccess([directory.uri]);
    if (directory.bookmarkStatus !== 'success') {
      throw new AppError(
        'cloud_directory_unreachable',
        'The provider refused long-term access to the directory',
      );
    }
    const uri = Platform.OS === 'ios' ? directory.bookmark : directory.uri;
    const displayName = await NativeCloudDirectory.getDisplayName(uri).catch(
      throwUnreachableError,
    );
    return { uri, displayName };
  },

  openFileStore: uri => ({
    put: (name, bytes) =>
      NativeCloudDirectory.writeFile(uri, name, fromByteArray(bytes)).catch(
        throwUnreachableError,
      ),
    async get(name) {
      const base64Content = await NativeCloudDirectory.readFile(
        uri,
        name,
      ).catch(throwUnreachableError);
      return base64Content === null ? null : toByteArray(base64Content);
    },
    remove: name =>
      NativeCloudDirectory.removeFile(uri, name).catch(throwUnreachableError),
  }),
};
