import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentField } from '../../hooks/requests/useDocumentField';
import { openAppSettings } from '../../services/device/systemSettings';
import { ChoiceSheet, FileSlot, Notice } from '../common';

const SOURCES = { camera: 'camera-outline', library: 'images-outline', file: 'document-outline' };

export function DocumentField({ name, required }) {
  const { t } = useTranslation();
  const { file, error, cameraDenied, pick, remove } = useDocumentField(name);
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <FileSlot
        label={t(required ? 'requests.document.required' : 'requests.document.optional')}
        prompt={t('requests.document.add')}
        hint={t('requests.document.limits')}
        file={file}
        error={error}
        onPick={() => setChoosing(true)}
        onRemove={remove}
      />
      {cameraDenied && (
        <Notice
          tone="warning"
          message={t('requests.document.cameraDenied')}
          action={openAppSettings && t('common.openSettings')}
          onPress={openAppSettings}
        />
      )}
      <ChoiceSheet
        visible={choosing}
        title={t('requests.document.label')}
        options={Object.entries(SOURCES).map(([value, icon]) => ({
          value,
          icon,
          label: t(`requests.document.from.${value}`),
        }))}
        onChoose={pick}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
