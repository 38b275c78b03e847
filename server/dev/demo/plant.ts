import { createServerAdmin } from '../../src/features/accounts/invites.js';
import type { SignInResponse } from '../../src/features/accounts/schemas.js';
import type { BotWithSecret } from '../../src/features/bots/schemas.js';
import type { Ecosystem, Invitation } from '../../src/features/ecosystems/schemas.js';
import type { RunningServer } from '../../src/server.js';
import { createApiClient, type DemoApiClient } from './api-client.js';
import { DEMO_PASSWORD, demoPeople, type DemoPerson, type EcosystemKey } from './people.js';

export type DemoPlant = Awaited<ReturnType<typeof createDemoPlant>>;

interface DemoUser extends DemoPerson {
  api: DemoApiClient;
}

/** Creates the people, ecosystems and bots. Each person and bot comes with an API client of its own. */
export async function createDemoPlant({ context, port }: RunningServer) {
  const serverUrl = `http://127.0.0.1:${port}`;

  async function activateAccount(person: DemoPerson, inviteCode: string | null): Promise<DemoUser> {
    const { token } = await createApiClient(serverUrl).post<SignInResponse>('/auth/accept-invite', {
      userId: person.userId,
      inviteCode,
      password: DEMO_PASSWORD,
      deviceName: 'Zebra TC58',
    });
    return { ...person, api: createApiClient(serverUrl, token) };
  }

  async function createEcosystem(admin: DemoUser, name: string): Promise<Ecosystem> {
    const ecosystem = await admin.api.post<Ecosystem>('/ecosystems', { name });
    await admin.api.patch(`/ecosystems/${ecosystem.id}/members/${admin.userId}`, { profile: admin.profile });
    return ecosystem;
  }

  const maya = await activateAccount(demoPeople.maya, await createServerAdmin(context, demoPeople.maya));
  const henrik = await activateAccount(
    demoPeople.henrik,
    await createServerAdmin(context, demoPeople.henrik),
  );
  const admins = { line3: maya, paintShop: henrik, utilities: henrik };
  const ecosystems = {
    line3: await createEcosystem(admins.line3, 'Line 3'),
    paintShop: await createEcosystem(admins.paintShop, 'Paint shop'),
    utilities: await createEcosystem(admins.utilities, 'Utilities'),
  };

  function inviteMember({ userId, displayName, profile, roles }: DemoPerson, key: EcosystemKey) {
    const invitation = { userId, displayName, profile, role: roles[key] };
    return admins[key].api.post<Invitation>(`/ecosystems/${ecosystems[key].id}/members`, invitation);
  }

  /** An account must be activated in its first ecosystem before it can join another. */
  async function addPerson(person: DemoPerson, firstKey: EcosystemKey, ...otherKeys: EcosystemKey[]) {
    const user = await activateAccount(person, (await inviteMember(person, firstKey)).inviteCode);
    for (const key of otherKeys) await inviteMember(person, key);
    return user;
  }

  async function addBot(key: EcosystemKey, name: string, description: string) {
    const path = `/ecosystems/${ecosystems[key].id}/bots`;
    const { bot, secret } = await admins[key].api.post<BotWithSecret>(path, { name, description });
    return { ...bot, secret, api: createApiClient(serverUrl, secret) };
  }

  await inviteMember(maya, 'paintShop');
  await inviteMember(maya, 'utilities');
  const people = {
    maya,
    henrik,
    lena: await addPerson(demoPeople.lena, 'line3', 'utilities'),
    jonas: await addPerson(demoPeople.jonas, 'line3'),
    priya: await addPerson(demoPeople.priya, 'line3', 'paintShop'),
    tomas: await addPerson(demoPeople.tomas, 'line3', 'utilities'),
    aylin: await addPerson(demoPeople.aylin, 'paintShop'),
  };

  // The simulated machines find their secrets by these names.
  const bots = {
    press: await addBot('line3', 'Press-07', '400 t hydraulic press, bay 2'),
    oven: await addBot('line3', 'Curing oven', 'Three-zone batch oven, bay 4'),
    conveyor: await addBot('line3', 'Conveyor 2', 'Belt from the press to the oven'),
    compressor: await addBot('line3', 'Compressor', 'Screw compressor for the line’s air supply'),
    booth: await addBot('paintShop', 'Spray booth', 'Air and climate of the spray booth'),
    boiler: await addBot('utilities', 'Boiler', 'Hot water boiler for the washer and the halls'),
  };

  return { ecosystems, people, bots };
}
