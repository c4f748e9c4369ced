import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Files in a directory that the user picked. `directoryUri` is a tree URI on
 * Android and a base64 bookmark on iOS. Every method rejects while the
 * directory is unreachable.
 */
export interface Spec extends TurboModule {
  getDisplayName(directoryUri: string): Promise<string>;
  /** Resolves base64, or `null` when no file is named `fileName`. */
  readFile(directoryUri: string, fileName: string): Promise<string | null>;
  writeFile(
    directoryUri: string,
    fileName: string,
    base64Content: string,
  ): Promise<void>;
  /** Does nothing when no file is named `fileName`. */
  removeFile(directoryUri: string, fileName: string): Promise<void>;
}

export const NativeCloudDirectory = TurboModuleRegistry.getEnforcing<Spec>(
  'NativeCloudDirectory',
);
