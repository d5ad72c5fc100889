import { policySchema } from '@smena/functions/domain/policy';
import { employeeSchema, locationSchema, managerSchema, orgUnitSchema } from '@smena/functions/domain/records';
import { doc, updateDoc } from 'firebase/firestore';
import { getServices } from '../context/appServices';

export const UNITS_QUERY = { collection: 'orgUnits', isScoped: true, schema: orgUnitSchema };
export const LOCATIONS_QUERY = { collection: 'locations', isScoped: true, schema: locationSchema };
export const EMPLOYEES_QUERY = { collection: 'employees', isScoped: true, schema: employeeSchema };
export const MANAGERS_QUERY = { collection: 'managers', isScoped: true, schema: managerSchema };
export const POLICIES_QUERY = { collection: 'policies', schema: policySchema };

/** @type {(managerId: string) => import('./listener.service').QuerySpec} */
export const getManagerQuery = (managerId) => ({ collection: 'managers', id: managerId, schema: managerSchema });

/** @type {(managerId: string, preferences: {locale: string, theme: string}) => Promise<void>} */
export const saveManagerPreferences = (managerId, preferences) =>
    updateDoc(doc(getServices().firebase.db, 'managers', managerId), preferences);
