import { getLocation, listLocations, saveLocation } from './locations.js';
import { addPlaceRoutes } from './placeRoutes.js';
import { location, locationFields } from './schemas.js';

export function locationRoutes(api, parts) {
  addPlaceRoutes(api, parts, {
    name: 'location',
    fields: locationFields,
    required: ['name', 'latitude', 'longitude', 'radiusM'],
    record: location,
    list: listLocations,
    get: getLocation,
    save: saveLocation,
  });
}
