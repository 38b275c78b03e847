import { createImage } from '../support/media.js';
import type { RouteRequest } from './policies.js';

const image = await createImage().jpeg().toBuffer();

export async function sendRouteRequest(
  caller,
  route: string,
  { query = {}, body, hasFile, ...path }: RouteRequest,
) {
  const [method, pathTemplate] = route.split(' ');
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) => String(path[name]));
  const request = caller[method.toLowerCase()](url, body).query(query);
  return hasFile ? request.attach('file', image, 'photo.jpg') : request;
}
