import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import attendance from './en/attendance';
import auth from './en/auth';
import capture from './en/capture';
import clock from './en/clock';
import common from './en/common';
import desk from './en/desk';
import directory from './en/directory';
import employees from './en/employees';
import faces from './en/faces';
import home from './en/home';
import inbox from './en/inbox';
import locations from './en/locations';
import offline from './en/offline';
import profile from './en/profile';
import requests from './en/requests';
import review from './en/review';
import rollout from './en/rollout';
import server from './en/server';
import sheets from './en/sheets';
import sites from './en/sites';
import slips from './en/slips';
import trail from './en/trail';

const en = {
  attendance,
  auth,
  capture,
  clock,
  common,
  desk,
  directory,
  employees,
  faces,
  home,
  inbox,
  locations,
  offline,
  profile,
  requests,
  review,
  rollout,
  server,
  sheets,
  sites,
  slips,
  trail,
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});
