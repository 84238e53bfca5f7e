import { boolean, object, string } from 'yup';
import { numberBetween, optionalText, requiredText, textOrNull } from './formFields.js';
import { TIME_PATTERN } from './localTime.js';

const RADIUS_ADVICE = 'Enter a whole number of metres from 50 to 500';
const GRACE_ADVICE = 'Enter a whole number of minutes from 0 to 240';

export const locationForm = object({
  name: requiredText(100, 'Enter a name'),
  latitude: numberBetween(-90, 90, 'Enter a latitude from -90 to 90').required('Enter the latitude'),
  longitude: numberBetween(-180, 180, 'Enter a longitude from -180 to 180').required('Enter the longitude'),
  radiusM: numberBetween(50, 500, RADIUS_ADVICE).integer(RADIUS_ADVICE).required(RADIUS_ADVICE),
  // Only the server checks that the zone exists: a phone's list of zones may be incomplete.
  timeZone: optionalText(60),
  overnight: boolean().default(false),
  startsAt: textOrNull().matches(TIME_PATTERN, 'Use a time such as 08:00'),
  graceMinutes: numberBetween(0, 240, GRACE_ADVICE).integer(GRACE_ADVICE).default(0),
  active: boolean().default(true),
});

export const siteForm = object({
  name: requiredText(100, 'Enter a name'),
  locationId: string().required('Choose a location'),
  active: boolean().default(true),
});
