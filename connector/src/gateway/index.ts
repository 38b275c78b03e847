export { runCommandLoop } from './command-loop.js';
export { createGatewayClient, type GatewayClient } from './gateway-client.js';
export { GatewayError } from './gateway-error.js';
export type { CardInput, CommandDeclaration, CommandReply, PolledCommand, ReadingInput } from './types.js';
