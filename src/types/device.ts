export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface DeviceInfo {
  appVersion: string;
  /** For example "iPhone 15". The default device name in sync. */
  modelName: string;
  /** The system's BCP 47 locale, for example "de-DE". */
  getLocale(): string;
  openSystemSettings(): Promise<void>;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** URLs that open the app: join links, and `file:` or `content:` PDFs. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `no_passcode`: the device has neither a passcode nor biometrics. */
export type AuthenticationResult =
  'success' | 'cancelled' | 'failed' | 'no_passcode';

export type BiometryType = 'face_id' | 'touch_id' | 'generic';

export interface Authenticator {
  /** Resolves `null` when no biometric is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Prompts for biometrics, with the device passcode as fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}
