import {
  EMULATOR_HOST,
  TEST_PROJECT,
} from '../../dev/firebase/emulatorProjects';

/** A document in the format of the Firestore REST API. */
interface ServerDocument {
  name: string;
  fields: object;
}

const API_URL = `http://${EMULATOR_HOST}:${TEST_PROJECT.ports.firestore}/v1`;
const ROOT_NAME = `projects/${TEST_PROJECT.projectId}/databases/(default)/documents`;

/** The emulator exempts the bearer token `owner` from the rules. */
async function sendAdminRequest(
  method: string,
  resource: string,
  body: object,
): Promise<unknown> {
  const response = await fetch(`${API_URL}/${resource}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${resource} failed: ${await response.text()}`);
  }
  return response.json();
}

/** Every document, in any collection, whose path or content has `householdId`. */
export async function listHouseholdDocuments(
  householdId: string,
): Promise<ServerDocument[]> {
  const results = (await sendAdminRequest('POST', `${ROOT_NAME}:runQuery`, {
    structuredQuery: { from: [{ allDescendants: true }] },
  })) as { document?: ServerDocument }[];
  return results
    .flatMap(result => result.document ?? [])
    .filter(document => JSON.stringify(document).includes(householdId));
}

/** Sets the timestamp `fieldName` in each of the household's documents that has it. */
export async function setTimestamps(
  householdId: string,
  fieldName: string,
  isoTime: string,
): Promise<void> {
  const documents = await listHouseholdDocuments(householdId);
  for (const { name } of documents.filter(
    ({ fields }) => fieldName in fields,
  )) {
    await sendAdminRequest(
      'PATCH',
      `${name}?updateMask.fieldPaths=${fieldName}`,
      {
        fields: { [fieldName]: { timestampValue: isoTime } },
      },
    );
  }
}
