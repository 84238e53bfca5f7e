import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES, documentProblem } from '../../../rules/documents.js';
import { discardPicked, chooseFile } from '../../services/device/chooseFile';
import { choosePhoto, shrinkIfJpeg, takePhoto } from '../../services/device/pickPhoto';
import { useFormField } from '../common/useFormField';

const PICKERS = {
  camera: takePhoto,
  library: choosePhoto,
  file: () => chooseFile(DOCUMENT_TYPES).then(shrinkIfJpeg),
};

/** A Form's field that holds a PDF or a picture. A choice that will not do leaves the earlier one in place. */
export function useDocumentField(name) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [problem, setProblem] = useState(null);
  const [cameraDenied, setCameraDenied] = useState(false);
  const copies = useRef([]);

  useEffect(() => {
    const made = copies.current;
    return () => made.forEach(discardPicked);
  }, []);

  function accept(file) {
    copies.current.push(file);
    const refusal = documentProblem(file);
    setProblem(refusal);
    if (!refusal) setValue(file);
  }

  return {
    file: value,
    error: problem ?? error,
    cameraDenied,
    /** `source` is camera, library or file. */
    async pick(source) {
      setCameraDenied(false);
      try {
        const file = await PICKERS[source]();
        if (file) accept(file);
      } catch (failure) {
        if (failure?.code === 'camera_denied') setCameraDenied(true);
        else setProblem(t('requests.document.unreadable'));
      }
    },
    remove() {
      setProblem(null);
      setValue(null);
    },
  };
}
