import { boolean, number, object, string, text } from '../http/schema.js';
import { getLocation, listLocations, saveLocation } from './locations.js';
import { addPlaceRoutes } from './placeRoutes.js';

const fields = {
  name: text,
  latitude: number,
  longitude: number,
  radiusM: number,
  timeZone: text,
  active: boolean,
};

export const location = object({ id: string, ...fields });

export function locationRoutes(api, parts) {
  addPlaceRoutes(api, parts, {
    name: 'location',
    fields,
    required: ['name', 'latitude', 'longitude', 'radiusM'],
    record: location,
    list: listLocations,
    get: getLocation,
    save: saveLocation,
  });
}
