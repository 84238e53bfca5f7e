import { boolean, object, string } from 'yup';
import { numberBetween, optionalText, requiredText } from './formFields.js';

const RADIUS = 'Enter a whole number of metres from 50 to 500';

export const locationForm = object({
  name: requiredText(100, 'Enter a name'),
  latitude: numberBetween(-90, 90, 'Enter a latitude from -90 to 90').required('Enter the latitude'),
  longitude: numberBetween(-180, 180, 'Enter a longitude from -180 to 180').required('Enter the longitude'),
  radiusM: numberBetween(50, 500, RADIUS).integer(RADIUS).required(RADIUS),
  // Only the server checks that the zone exists: a phone's list of zones may be incomplete.
  timeZone: optionalText(60),
  active: boolean().default(true),
});

export const siteForm = object({
  name: requiredText(100, 'Enter a name'),
  locationId: string().required('Choose a location'),
  active: boolean().default(true),
});
