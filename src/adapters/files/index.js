export const fileServices = {};
