export { deskRoutes as reviewRoutes } from '../desk/routes.js';
