import { vi } from 'vitest';

// Test files share a worker, so that packages load once. Each file still gets new instances of the
// server's modules, and with them a server and a database of its own, and the real clock.
vi.resetModules();
vi.useRealTimers();
