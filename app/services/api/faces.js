import { readDeviceId } from '../device/deviceId';
import { api, fetchAllPages, uploadFile } from './client';

export const uploadFacePhoto = (uri) => uploadFile({ uri, name: 'face.jpg', type: 'image/jpeg' });
export const enrolFace = async (photoKeys) =>
  api.post('/face-references', { photoKeys, consent: true, deviceId: await readDeviceId() });
export const fetchPendingFaces = async (cursor) =>
  (await api.get('/face-references', { params: { status: 'pending', cursor } })).data;
export const fetchFacesOf = (employeeId) => fetchAllPages(`/face-references?employeeId=${employeeId}`);
export const decideFace = (id, decision) => api.patch(`/face-references/${id}`, decision);
