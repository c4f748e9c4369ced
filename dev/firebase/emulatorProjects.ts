export interface EmulatorProject {
  /** The `demo-` prefix keeps the Firebase CLI away from real resources. */
  projectId: `demo-${string}`;
  ports: { auth: number; firestore: number; functions: number };
}

export const EMULATOR_HOST = '127.0.0.1';

export const DEV_PROJECT: EmulatorProject = {
  projectId: 'demo-belegklar',
  ports: { auth: 9099, firestore: 8080, functions: 5001 },
};

/** Has its own ports, so the tests run beside `npm run dev`. */
export const TEST_PROJECT: EmulatorProject = {
  projectId: 'demo-belegklar-test',
  ports: { auth: 19099, firestore: 18080, functions: 15001 },
};
