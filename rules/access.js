export const isHr = (employee) => employee.role === 'hr_admin';

/** Slips and enrolment photos. */
export const maySeePrivateRecords = (viewer, owner) => viewer.id === owner.id || isHr(viewer);

/** Attendance and requests. Supervision follows `supervisorId`, not the role. */
export const maySeeWorkRecords = (viewer, owner) =>
  maySeePrivateRecords(viewer, owner) || owner.supervisorId === viewer.id;
