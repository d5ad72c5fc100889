import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { addFile } from '../../dev/seed/files.js';
import { PROJECT_ID } from '../../dev/settings.js';
import { createCompany, writeRecords } from '../support/company.js';
import { buildFileContent, createDocument } from '../support/files.js';

test('file records and chunks are closed to a manager who can read their owner', async () => {
    setLogLevel('silent');
    const { managers, employees } = await createCompany();
    const document = await createDocument(employees.ana);
    const fileRecords = {};
    addFile(fileRecords, `documents/${document.id}/copy`, buildFileContent(100), 'application/pdf');
    await writeRecords(fileRecords);
    const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
    const claims = { unitIds: managers.local.unitIds, auth_time: Math.floor(Date.now() / 1000) };
    const client = environment.authenticatedContext(managers.local.id, claims).firestore();

    expect((await client.doc(`documents/${document.id}`).get()).exists).toBe(true);
    expect(Object.keys(fileRecords)).toHaveLength(2);
    for (const reference of Object.keys(fileRecords).map((path) => client.doc(path))) {
        for (const sendRequest of [
            () => reference.get(),
            () => reference.parent.get(),
            () => reference.set({}),
            () => reference.delete(),
            () => reference.parent.add({}),
        ]) {
            await expect(sendRequest()).rejects.toMatchObject({ code: 'permission-denied' });
        }
    }
    await environment.cleanup();
});
