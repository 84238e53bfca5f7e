import { reviewRoutes } from './reviewRoutes.js';

export function deskRoutes(api, parts) {
  reviewRoutes(api, parts);
}
