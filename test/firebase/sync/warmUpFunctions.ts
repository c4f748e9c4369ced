import { TEST_PROJECT } from '../../../dev/firebase/emulatorProjects';
import {
  buildHouseholdRequest,
  buildInviteRequest,
  connectNewBackend,
} from '../devices';

/** Calls each function once: on a busy machine, a cold start exceeds the app's request timeout. */
export async function warmUpFunctions(project = TEST_PROJECT): Promise<void> {
  const backend = connectNewBackend(project);
  const { customToken } = await backend.createHousehold(
    buildHouseholdRequest(),
  );
  await backend.signIn(customToken);
  const invite = buildInviteRequest();
  await backend.createInvite(invite);
  const { memberId } = await backend.joinHousehold(invite.joinToken);
  await backend.removeMember(memberId);
  await backend.deleteHousehold();
}
