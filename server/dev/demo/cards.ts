import type { ServerContext } from '../../src/context.js';
import type { DemoPlant } from './plant.js';

export async function seedCards(_plant: DemoPlant, _context: ServerContext): Promise<void> {}
