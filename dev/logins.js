import { COMPANY_DOMAIN } from './settings.js';

export const TEST_LOGINS = {
    regionalManager: { email: `jelena.nikolic@${COMPANY_DOMAIN}`, description: 'Regional manager, six locations' },
    locationManager: { email: `marko.ilic@${COMPANY_DOMAIN}`, description: 'Manager of Dorćol' },
    newManager: { email: `olga.smirnova@${COMPANY_DOMAIN}`, description: 'Manager with no records yet' },
    employee: { email: `ana.jovic@${COMPANY_DOMAIN}`, description: 'Not a manager' },
};
