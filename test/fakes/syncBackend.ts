import { randomUUID } from 'node:crypto';
import { AppError } from '../../src/domain/errors';
import type {
  ChangeCursor,
  CreateInviteRequest,
  HouseholdMember,
  Membership,
  StoredChange,
  SyncBackend,
} from '../../src/types/sync';

export interface SyncServer {
  /** Returns the backend of a new, signed-out device. */
  connectBackend: () => SyncBackend;
}

export interface FakeSyncServer extends SyncServer {
  /** By `changeId`, in the order of their server times. */
  changes: Map<string, StoredChange>;
  /** Each push advances it by 50 milliseconds. */
  timeMicroseconds: number;
  /** Every change that `listChanges` has returned. */
  deliveredChanges: StoredChange[];
}

type NewMember = Pick<HouseholdMember, 'role' | 'encryptedDeviceName'>;

/** One household in memory. The emulator tests cover roles, purchases and expiry. */
export function createFakeSyncServer(): FakeSyncServer {
  const householdId = randomUUID();
  const members = new Map<string, HouseholdMember>();
  const invites = new Map<string, CreateInviteRequest>();
  const server: FakeSyncServer = {
    changes: new Map(),
    timeMicroseconds: 1.8e15,
    deliveredChanges: [],
    connectBackend,
  };

  function addMember({ role, encryptedDeviceName }: NewMember): Membership {
    const memberId = randomUUID();
    members.set(memberId, {
      memberId,
      role,
      encryptedDeviceName,
      joinedAt: server.timeMicroseconds / 1000,
    });
    return { householdId, memberId, role, customToken: memberId };
  }

  function connectBackend(): SyncBackend {
    let currentMemberId = '';

    function runAsMember<Result>(handleRequest: () => Result): Promise<Result> {
      return members.has(currentMemberId)
        ? Promise.resolve(handleRequest())
        : Promise.reject(
            new AppError('sync_device_removed', 'The caller is no member'),
          );
    }

    function setCurrentMember(memberId: string): Promise<void> {
      currentMemberId = memberId;
      return Promise.resolve();
    }

    return {
      createHousehold: request =>
        Promise.resolve(addMember({ ...request, role: 'owner' })),
      createInvite: request =>
        runAsMember(() => {
          invites.set(request.joinToken, request);
          return { expiresAt: Infinity };
        }),
      joinHousehold(joinToken) {
        const invite = invites.get(joinToken);
        invites.delete(joinToken);
        return invite
          ? Promise.resolve({
              ...addMember(invite),
              wrappedHouseholdKey: invite.wrappedHouseholdKey,
            })
          : Promise.reject(
              new AppError('join_code_invalid', 'joinToken has no invite'),
            );
      },
      removeMember: memberId =>
        runAsMember(() => {
          members.delete(memberId);
        }),
      deleteHousehold: () =>
        runAsMember(() => {
          members.clear();
          server.changes.clear();
        }),
      signIn: setCurrentMember,
      signOut: () => setCurrentMember(''),
      listMembers: () => runAsMember(() => [...members.values()]),
      pushChange: (_, change) =>
        runAsMember(() => {
          server.timeMicroseconds += 50_000;
          server.changes.delete(change.changeId);
          server.changes.set(change.changeId, {
            ...change,
            serverTimeMicroseconds: server.timeMicroseconds,
          });
        }),
      getNewestChangeTime: () =>
        runAsMember(
          () =>
            [...server.changes.values()].at(-1)?.serverTimeMicroseconds ?? 0,
        ),
      listChanges: (_, cursor, pageSize) =>
        runAsMember(() => {
          const page = [...server.changes.values()]
            .filter(change => isAfterCursor(change, cursor))
            .slice(0, pageSize);
          server.deliveredChanges.push(...page);
          return page;
        }),
    };
  }

  return server;
}

/** Server times are unique here, so `changeId` never has to break a tie. */
function isAfterCursor(
  { serverTimeMicroseconds }: StoredChange,
  cursor: ChangeCursor | null,
): boolean {
  return cursor?.changeId
    ? serverTimeMicroseconds > cursor.serverTimeMicroseconds
    : serverTimeMicroseconds >= (cursor?.serverTimeMicroseconds ?? 0);
}
