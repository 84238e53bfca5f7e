import { boolean, nullable, number, object, string, text, time } from '../http/schema.js';

export const locationFields = {
  name: text,
  latitude: number,
  longitude: number,
  radiusM: number,
  timeZone: text,
  overnight: boolean,
  startsAt: nullable(time),
  graceMinutes: number,
  active: boolean,
};

export const location = object({ id: string, ...locationFields });
