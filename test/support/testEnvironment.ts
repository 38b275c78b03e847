import { startFakeServer, type FakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

/** The fake server and device services of the running test. Both are new for every test. */
export let server: FakeServer;
export let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  server = await startFakeServer();
  services = createFakeServices(server.origin);
});

afterEach(() => server.stop());
