import { boolean, number, object, string, text } from '../http/schema.js';

export const locationFields = {
  name: text,
  latitude: number,
  longitude: number,
  radiusM: number,
  timeZone: text,
  active: boolean,
};

export const location = object({ id: string, ...locationFields });
