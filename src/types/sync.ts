import type { PurchaseProof } from './billing';

export type MemberRole = 'owner' | 'viewer';

/** What a device receives when it creates or joins a household. */
export interface Membership {
  householdId: string;
  memberId: string;
  role: MemberRole;
  /** For `signIn`. A credential that expires after one hour: do not store it. */
  customToken: string;
}

export interface CreateHouseholdRequest {
  purchaseProof: PurchaseProof;
  /** Base64, at most 1,024 characters. */
  encryptedDeviceName: string;
  /** Whether to delete the household that this purchase already has. */
  shouldReplaceHousehold: boolean;
}

export interface CreateInviteRequest {
  role: MemberRole;
  /** Base64 of 32 bytes, derived from the join code. Stored as a hash. */
  joinToken: string;
  /** Base64, at most 1,024 characters. */
  wrappedHouseholdKey: string;
  /**
   * Base64, at most 1,024 characters. The inviting device names the new one,
   * which has no household key until it has joined.
   */
  encryptedDeviceName: string;
}

interface Invite {
  /** Milliseconds since the Unix epoch, by the server's clock. */
  expiresAt: number;
}

interface JoinResult extends Membership {
  wrappedHouseholdKey: string;
}

export interface HouseholdMember {
  memberId: string;
  role: MemberRole;
  encryptedDeviceName: string;
  /** Milliseconds since the Unix epoch, by the server's clock. */
  joinedAt: number;
}

export interface EncryptedChange {
  /** 1 to 64 letters, digits, hyphens or underscores, for example a UUID. */
  changeId: string;
  /** Base64, at most 900,000 characters. */
  ciphertext: string;
}

export interface ChangeCursor {
  /** Microseconds since the Unix epoch, by the server's clock. */
  serverTimeMicroseconds: number;
  /** `null` includes every change at `serverTimeMicroseconds`. */
  changeId: string | null;
}

/** Also the `ChangeCursor` of the page that follows it. */
export interface StoredChange extends EncryptedChange {
  serverTimeMicroseconds: number;
}

/**
 * The sync server. It stores ciphertext and never sees a key.
 *
 * No method has a timeout. Each can reject with these `AppError` codes:
 * - `sync_unreachable`: no answer, or a temporary server failure.
 * - `sync_device_removed`: this device has to join again, because it was
 *   removed, its household was deleted or replaced, or it is signed out.
 * - `sync_refused`: any other refusal.
 */
export interface SyncBackend {
  /** Also rejects with `purchase_proof_invalid` or `sync_household_exists`. */
  createHousehold(request: CreateHouseholdRequest): Promise<Membership>;
  /** Owner only. The invite admits one device within 24 hours. */
  createInvite(request: CreateInviteRequest): Promise<Invite>;
  /**
   * Also rejects with `join_code_invalid`, `join_code_expired` or
   * `join_code_used`. Until `signIn` or `signOut`, a retry from the same
   * device resolves the same membership.
   */
  joinHousehold(joinToken: string): Promise<JoinResult>;
  /**
   * An owner removes any device but the last owner device, and a viewer only
   * itself. Does nothing when no member has that `memberId`.
   */
  removeMember(memberId: string): Promise<void>;
  /**
   * Owner only. Deletes the household's server data. A retry after a lost
   * response rejects with `sync_device_removed`.
   */
  deleteHousehold(): Promise<void>;
  /** The sign-in persists across restarts. */
  signIn(customToken: string): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** In the order of joining. */
  listMembers(householdId: string): Promise<HouseholdMember[]>;
  /**
   * Owner only. Pushing a `changeId` again replaces that change and renews its
   * server time, so a retry may encrypt again and never adds a duplicate.
   */
  pushChange(householdId: string, change: EncryptedChange): Promise<void>;
  /** The largest `serverTimeMicroseconds` of the household's changes, or 0 without one. */
  getNewestChangeTime(householdId: string): Promise<number>;
  /**
   * Up to `pageSize` changes after `cursor`, ordered by server time and then
   * `changeId`. A `null` cursor starts at the oldest change.
   */
  listChanges(
    householdId: string,
    cursor: ChangeCursor | null,
    pageSize: number,
  ): Promise<StoredChange[]>;
}
