import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerZone } from '../../../rules/calendarForms.js';
import { useCompany } from '../../queries/calendar';
import { useLocationOptions } from '../../queries/places';
import { Notice } from '../common';
import { CompanySheet } from './CompanySheet';

/** For HR: the company, or a location that took its zone, is still on the server's UTC. Else it draws nothing. */
export function CompanyZoneNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useCompany().data;
  const locations = useLocationOptions().data;
  const [editing, setEditing] = useState(false);

  if (company?.needsTimeZone) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('requests.company.unset')}
          message={t('requests.company.unsetWhy')}
          action={t('requests.company.setZone')}
          onPress={() => setEditing(true)}
        />
        {editing && <CompanySheet company={company} onClose={() => setEditing(false)} />}
      </>
    );
  }
  const leftBehind = locations?.find(({ active, timeZone }) => active && isServerZone(timeZone));
  if (!company || isServerZone(company.timeZone) || !leftBehind) return null;
  return (
    <Notice
      tone="warning"
      title={t('requests.company.locationUnset', { name: leftBehind.name })}
      message={t('requests.company.locationUnsetWhy', { zone: company.timeZone })}
      action={t('requests.company.setZone')}
      onPress={() => navigation.navigate('EditLocation', { id: leftBehind.id })}
    />
  );
}
