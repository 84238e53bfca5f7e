import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { refreshProfile, useFreshProfile } from '../../queries/employees';
import { profileUpdated } from '../../redux/sessionSlice';
import { enrolFace, uploadFacePhoto } from '../../services/api/faces';
import { discardPhoto } from '../../services/device/photo';
import { useEmployee } from '../common/useEmployee';

export const ENROLMENT_POSES = ['front', 'left', 'right'];
const NO_PHOTOS = ENROLMENT_POSES.map(() => null);

/** `step` is intro (the consent notice, or where an enrolment stands), camera, review or sent. */
export function useFaceEnrolment() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const employee = useEmployee();
  useFreshProfile();
  const [agreed, setAgreed] = useState(false);
  const [photos, setPhotos] = useState(NO_PHOTOS);
  /** Every picture taken here, with its key once uploaded, so that a second try sends only what is new. */
  const [keys] = useState(() => new Map());
  useEffect(() => () => keys.forEach((_, uri) => discardPhoto(uri)), [keys]);

  const sending = useMutation({
    // A second press waits for the first, and so sends the same keys, which the server takes as one enrolment.
    scope: { id: 'enrolment' },
    async mutationFn() {
      for (const uri of photos) keys.set(uri, keys.get(uri) ?? (await uploadFacePhoto(uri)));
      await enrolFace(photos.map((uri) => keys.get(uri)));
    },
    onSuccess() {
      dispatch(profileUpdated({ id: employee.id, facePending: true }));
      refreshProfile();
    },
  });

  const next = photos.indexOf(null);
  let step = next === -1 ? 'review' : 'camera';
  if (!agreed) step = 'intro';
  if (sending.isSuccess) step = 'sent';

  return {
    step,
    employee,
    photos,
    next,
    sending,
    agree: () => setAgreed(true),
    toIntro: () => setAgreed(false),
    leave: () => navigation.goBack(),
    addPhoto(uri) {
      keys.set(uri, null);
      setPhotos(photos.map((kept, index) => (index === next ? uri : kept)));
    },
    /** One photo by its place, or with none, all three. */
    retake(place) {
      sending.reset();
      setPhotos(place == null ? NO_PHOTOS : photos.map((kept, index) => (index === place ? null : kept)));
    },
  };
}
