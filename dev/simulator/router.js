// Serves the event simulator, a page beside the app that acts as the employees and as the device.
import express from 'express';
import { createReader } from '../../functions/database/reader.js';
import { getFullName } from '../../functions/domain/records.js';
import { db } from '../stack/environment.js';
import attendanceActions from './attendanceActions.js';
import decisionActions from './decisionActions.js';

const LISTED_PUSH_COUNT = 12;

/** @type {{label: string, run: (context: {db: object, now: number, employee: object}) => Promise<string>}[]} One module per feature. */
const ACTIONS = [...attendanceActions, ...decisionActions];

export default express
    .Router()
    .get('/options', async (_request, response) => {
        const employees = await createReader(db).list(db.collection('employees').where('active', '==', true));
        response.json({
            actionLabels: ACTIONS.map(({ label }) => label),
            employees: employees.map((employee) => ({ id: employee.id, name: getFullName(employee) })),
        });
    })
    .get('/pushes', async (_request, response) =>
        response.json(
            await createReader(db).list(
                db.collection('employeePushes').orderBy('createdAt', 'desc').limit(LISTED_PUSH_COUNT),
            ),
        ),
    )
    .post('/actions', express.json(), async ({ body }, response) => {
        const action = ACTIONS.find(({ label }) => label === body?.label);
        const employee = await createReader(db).get('employees', body?.employeeId);
        if (!action || !employee) {
            response.status(400).type('text').send('The action or the employee is unknown. Reload the page.');
            return;
        }
        response
            .type('text')
            .send(
                await action
                    .run({ db, now: Date.now(), employee })
                    .catch((error) => `The action failed: ${error.message}`),
            );
    })
    .use(express.static('dev/simulator/page'));
