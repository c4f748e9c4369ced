import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  EMULATOR_HOST,
  type EmulatorProject,
  TEST_PROJECT,
} from '../../dev/firebase/emulatorProjects';
import type { SyncBackend } from '../../src/types/sync';
import {
  buildHouseholdRequest,
  connectNewBackend,
  createOwner,
} from './devices';

const UNREACHABLE_ERROR = { code: 'sync_unreachable' };

// After a failed request, Auth leaves a 30-second timer that delays Jest's exit.
jest.useFakeTimers();

const failingServer = createServer(request => request.socket.destroy());

/** Connects a device whose connections to `service` are reset. */
function connectWithFailingService(
  service: keyof EmulatorProject['ports'],
): SyncBackend {
  const { port } = failingServer.address() as AddressInfo;
  const ports = { ...TEST_PROJECT.ports, [service]: port };
  return connectNewBackend({ ...TEST_PROJECT, ports });
}

beforeAll(() => once(failingServer.listen(0, EMULATOR_HOST), 'listening'));

afterAll(() => {
  failingServer.close();
});

it.each(['auth', 'functions'] as const)(
  'createHousehold reports that %s is unreachable',
  async service => {
    const backend = connectWithFailingService(service);

    await expect(
      backend.createHousehold(buildHouseholdRequest()),
    ).rejects.toMatchObject(UNREACHABLE_ERROR);
  },
);

it('listChanges reports that firestore is unreachable', async () => {
  const { customToken, householdId } = await createOwner();
  const backend = connectWithFailingService('firestore');
  await backend.signIn(customToken);

  await expect(
    backend.listChanges(householdId, null, 10),
  ).rejects.toMatchObject(UNREACHABLE_ERROR);
});
