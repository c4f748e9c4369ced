/** Public identifiers of the web app in the Firebase console. */
export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
}

interface AppConfig {
  /** `null` builds the app without sync. See docs/firebase.md. */
  firebase: FirebaseSettings | null;
}

export const APP_CONFIG: AppConfig = {
  firebase: null,
};
