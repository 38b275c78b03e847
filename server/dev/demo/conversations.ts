import type { ServerContext } from '../../src/context.js';
import type { DemoPlant } from './plant.js';

export async function seedConversations(_plant: DemoPlant, _context: ServerContext): Promise<void> {}
