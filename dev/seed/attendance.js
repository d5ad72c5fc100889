export const addAttendance = () => {};
