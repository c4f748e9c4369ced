import {
  collection,
  doc,
  documentId,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
} from 'firebase/firestore/lite';
import type {
  ChangeCursor,
  EncryptedChange,
  HouseholdMember,
  MemberRole,
  StoredChange,
} from '../../types/sync';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

/** Written by the functions only. */
interface MemberDocument {
  role: MemberRole;
  encryptedDeviceName: string;
  joinedAt: Timestamp;
}

/** firestore.rules enforces this shape. */
interface ChangeDocument {
  ciphertext: string;
  serverTime: Timestamp;
}

function convertToMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return (
    seconds * MICROSECONDS_PER_SECOND +
    Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND)
  );
}

function convertToTimestamp(microseconds: number): Timestamp {
  const seconds = Math.floor(microseconds / MICROSECONDS_PER_SECOND);
  const remainder = microseconds - seconds * MICROSECONDS_PER_SECOND;
  return new Timestamp(seconds, remainder * NANOSECONDS_PER_MICROSECOND);
}

function createStartConstraint(cursor: ChangeCursor | null): QueryConstraint {
  const serverTime = convertToTimestamp(cursor?.serverTimeMicroseconds ?? 0);
  return cursor?.changeId
    ? startAfter(serverTime, cursor.changeId)
    : startAt(serverTime);
}

export async function hasMember(
  firestore: Firestore,
  householdId: string,
  memberId: string,
): Promise<boolean> {
  const member = await getDoc(
    doc(firestore, 'households', householdId, 'members', memberId),
  );
  return member.exists();
}

export async function listMembers(
  firestore: Firestore,
  householdId: string,
): Promise<HouseholdMember[]> {
  const members = await getDocs(
    query(
      collection(firestore, 'households', householdId, 'members'),
      orderBy('joinedAt'),
    ),
  );
  return members.docs.map(member => {
    const { role, encryptedDeviceName, joinedAt } =
      member.data() as MemberDocument;
    return {
      memberId: member.id,
      role,
      encryptedDeviceName,
      joinedAt: joinedAt.toMillis(),
    };
  });
}

export function pushChange(
  firestore: Firestore,
  householdId: string,
  { changeId, ciphertext }: EncryptedChange,
): Promise<void> {
  return setDoc(
    doc(firestore, 'households', householdId, 'changes', changeId),
    {
      ciphertext,
      serverTime: serverTimestamp(),
    },
  );
}

export async function getNewestChangeTime(
  firestore: Firestore,
  householdId: string,
): Promise<number> {
  const changes = await getDocs(
    query(
      collection(firestore, 'households', householdId, 'changes'),
      orderBy('serverTime', 'desc'),
      limit(1),
    ),
  );
  const change = changes.docs[0]?.data() as ChangeDocument | undefined;
  return change ? convertToMicroseconds(change.serverTime) : 0;
}

export async function listChanges(
  firestore: Firestore,
  householdId: string,
  cursor: ChangeCursor | null,
  pageSize: number,
): Promise<StoredChange[]> {
  const changes = await getDocs(
    query(
      collection(firestore, 'households', householdId, 'changes'),
      orderBy('serverTime'),
      orderBy(documentId()),
      createStartConstraint(cursor),
      limit(pageSize),
    ),
  );
  return changes.docs.map(change => {
    const { ciphertext, serverTime } = change.data() as ChangeDocument;
    return {
      changeId: change.id,
      ciphertext,
      serverTimeMicroseconds: convertToMicroseconds(serverTime),
    };
  });
}
