import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import attendance from './en/attendance';
import auth from './en/auth';
import clock from './en/clock';
import common from './en/common';
import directory from './en/directory';
import employees from './en/employees';
import faces from './en/faces';
import home from './en/home';
import locations from './en/locations';
import offline from './en/offline';
import profile from './en/profile';
import requests from './en/requests';
import review from './en/review';
import sheets from './en/sheets';
import sites from './en/sites';
import slips from './en/slips';

const en = {
  attendance,
  auth,
  clock,
  common,
  directory,
  employees,
  faces,
  home,
  locations,
  offline,
  profile,
  requests,
  review,
  sheets,
  sites,
  slips,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});
