/** @type {(...parts: Array<?string | false>) => string} Joins the parts of a subtitle, leaving out empty ones. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** @type {(employee: object, unitsById: Map<string, object>) => string} `Barista · Dorćol` */
export const describePosition = (employee, unitsById) =>
    joinDetails(employee.roles.join(', '), unitsById.get(employee.homeUnitId)?.name);

/** @type {(employee: object) => string} What a search for people matches. */
export const getEmployeeSearchText = ({ firstName, lastName, roles }) => [firstName, lastName, ...roles].join(' ');
