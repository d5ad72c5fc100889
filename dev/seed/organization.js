import { TEST_LOGINS } from '../logins.js';
import { COMPANY_DOMAIN } from '../settings.js';
import { POLICIES, SITES, STAFF_PROFILES, UNITS } from './company.js';
import { transliterate } from '../../functions/domain/search.js';

const MANAGERS = [
    { id: 'jelena', name: 'Jelena Nikolić', unitId: 'cafes', homeUnitId: 'cafes', login: TEST_LOGINS.regionalManager },
    {
        id: 'marko',
        name: 'Marko Ilić',
        unitId: 'dorcol',
        homeUnitId: 'dorcol',
        login: TEST_LOGINS.locationManager,
        managerId: 'jelena',
    },
    { id: 'olga', name: 'Ольга Смирнова', unitId: 'catering', homeUnitId: 'zrno', login: TEST_LOGINS.newManager },
];

/** @type {(siteId: string, staffIndex: number) => string} */
export const getStaffId = (siteId, staffIndex) => `${siteId}-${staffIndex}`;

const buildEmployee = (name, fields) => {
    const [firstName, lastName] = name.split(' ');
    const email = `${transliterate(name).replace(' ', '.')}@${COMPANY_DOMAIN}`;
    return { firstName, lastName, email, active: true, ...fields };
};

const addSite = (records, { id, parentId, staffNames, phonePrefix, ...location }, siteIndex) => {
    records[`orgUnits/${id}`] = { name: location.name, parentId };
    records[`locations/${id}`] = { ...location, unitId: id };
    staffNames.split(', ').forEach((name, staffIndex) => {
        records[`employees/${getStaffId(id, staffIndex)}`] = buildEmployee(name, {
            phone: `${phonePrefix} 555 0${siteIndex}${staffIndex}`,
            homeUnitId: id,
            managerId: id === 'dorcol' ? 'marko' : 'jelena',
            ...STAFF_PROFILES[staffIndex],
        });
    });
};

/** @type {(records: Record<string, object>) => void} Adds units, locations, policies, employees and managers. */
export const addOrganization = (records) => {
    UNITS.forEach(({ id, ...unit }) => (records[`orgUnits/${id}`] = unit));
    Object.entries(POLICIES).forEach(([unitId, policy]) => (records[`policies/${unitId}`] = policy));
    SITES.forEach((site, siteIndex) => addSite(records, site, siteIndex));
    records['employees/dorcol-former'] = buildEmployee('Pavle Antić', {
        phone: '+381 64 555 090',
        homeUnitId: 'dorcol',
        managerId: 'marko',
        roles: ['Barista'],
        active: false,
    });
    MANAGERS.forEach(({ id, name, unitId, homeUnitId, login, managerId = null }, managerIndex) => {
        const employeeId = `${id}-employee`;
        const phone = `+381 63 555 10${managerIndex}`;
        records[`employees/${employeeId}`] = buildEmployee(name, { phone, homeUnitId, managerId, roles: ['Manager'] });
        records[`managers/${id}`] = {
            employeeId,
            unitIds: [unitId],
            loginEmail: login.email,
            locale: 'en',
            theme: 'system',
        };
    });
};
