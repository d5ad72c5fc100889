import { randomUUID } from 'node:crypto';
import { getPhotoPath } from '../../functions/domain/equipment.js';
import { getMediaUrl } from '../../functions/domain/media.js';
import { db, listRecords, readRecord, runCommand, waitUntil } from '../support/backend.js';
import { createCompany } from '../support/company.js';
import { buildFileContent, connectMedia, createItem, createSerial, drawPhoto, getSha256 } from '../support/files.js';

let company;
let manager;

beforeEach(async () => {
    company = await createCompany();
    manager = company.managers.local;
});

const addItem = (serial, unit = company.orgUnits.north) =>
    runCommand(manager, 'createEquipmentItem', { name: 'Scale', serial, unitId: unit.id });

const issueItem = ({ serial }, employee, fields, caller = manager) =>
    runCommand(caller, 'issueEquipment', { serial, employeeId: employee.id, photoIds: [randomUUID()], ...fields });

const returnItem = ({ serial }, employee) =>
    runCommand(manager, 'returnEquipment', {
        serial,
        employeeId: employee.id,
        photoIds: [randomUUID()],
        condition: 'Scratched',
    });

const listOutcomes = async (requests) =>
    (await Promise.allSettled(requests)).map(({ status, reason }) => reason?.reason ?? status).sort();

test('a serial is unique whatever its case and spaces, also against an item from the company backend', async () => {
    const serial = createSerial();
    const reference = await db.collection('equipmentItems').add({
        name: 'Scale',
        serial: ` ${serial.replace('B', 'b')} `,
        status: 'available',
        unitId: company.orgUnits.south.id,
    });
    await waitUntil(async () => (await readRecord(reference.path)).unitPath);
    for (const variant of [serial, `  ${serial.toLowerCase()}\n`, serial.replace('TB-', 'ТВ–')]) {
        await expect(addItem(variant)).rejects.toMatchObject({ reason: 'duplicate_serial' });
    }
    await expect(addItem(createSerial(), company.orgUnits.south)).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(addItem(' \u200b')).rejects.toMatchObject({ reason: 'invalid_input', field: 'serial' });
});

test('one of two concurrent additions wins, and so does one of two concurrent issues', async () => {
    const { ana, luka } = company.employees;
    const serial = createSerial();
    expect(await listOutcomes([addItem(serial), addItem(serial.toLowerCase())])).toEqual([
        'duplicate_serial',
        'fulfilled',
    ]);
    expect(
        await listOutcomes([issueItem({ serial }, ana), issueItem({ serial }, luka, {}, company.managers.regional)]),
    ).toEqual(['already_issued', 'fulfilled']);
    const [item] = await listRecords('equipmentItems', { serialKey: serial });
    expect(await listRecords('handovers', { itemId: item.id })).toMatchObject([
        { kind: 'issue', employeeId: item.holderId },
    ]);
});

test('only the holder returns an item, also after leaving, and only an item in stock is retired', async () => {
    const { ana, luka } = company.employees;
    const item = await createItem(company.orgUnits.north);
    const retireItem = () => runCommand(manager, 'retireEquipmentItem', { itemId: item.id });
    await expect(returnItem(item, ana)).rejects.toMatchObject({ reason: 'not_current_holder' });
    await issueItem({ serial: ` ${item.serial.toLowerCase()} ` }, ana);
    expect(await readRecord(`equipmentItems/${item.id}`)).toMatchObject({
        status: 'issued',
        holderId: ana.id,
        holderName: 'Ana Jović',
    });
    await expect(returnItem(item, luka)).rejects.toMatchObject({ reason: 'not_current_holder' });
    await expect(retireItem()).rejects.toMatchObject({ reason: 'already_issued' });

    await db.doc(`employees/${ana.id}`).update({ active: false });
    const { handoverId } = await returnItem(item, ana);
    expect(await readRecord(`handovers/${handoverId}`)).toMatchObject({
        kind: 'return',
        condition: 'Scratched',
        photoUrls: [],
    });
    const { status, holderId, holderName } = await readRecord(`equipmentItems/${item.id}`);
    expect([status, holderId, holderName]).toEqual(['available', undefined, undefined]);
    await expect(issueItem(item, ana)).rejects.toMatchObject({ reason: 'invalid_input', field: 'employeeId' });
    await retireItem();
    await expect(issueItem(item, luka)).rejects.toMatchObject({ reason: 'item_retired' });
    expect(await listRecords('auditEvents', { targetId: item.id })).toHaveLength(3);
});

test('a handover needs its item and employee in scope, and 1 to 5 distinct photos', async () => {
    const { employees, orgUnits, managers } = company;
    const [item, foreignItem] = [await createItem(orgUnits.north), await createItem(orgUnits.south)];
    await expect(issueItem(foreignItem, employees.ana)).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(runCommand(manager, 'retireEquipmentItem', { itemId: foreignItem.id })).rejects.toMatchObject({
        reason: 'out_of_scope',
    });
    await expect(issueItem(item, employees.georgi)).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(issueItem({ serial: createSerial() }, employees.ana)).rejects.toMatchObject({ reason: 'not_found' });
    for (const photoIds of [[], Array.from({ length: 6 }, () => randomUUID()), Array(2).fill(randomUUID())]) {
        await expect(issueItem(item, employees.ana, { photoIds })).rejects.toMatchObject({
            reason: 'invalid_input',
            field: 'photoIds',
        });
    }
    await issueItem(item, employees.georgi, {}, managers.regional);
    await expect(issueItem(item, employees.ana)).rejects.toMatchObject({ reason: 'already_issued' });
});

test('photos arrive once and in order after the employee has left the manager’s scope', async () => {
    const { employees, orgUnits, managers } = company;
    const photoIds = [randomUUID(), randomUUID()];
    expect(await runCommand(manager, 'findHandover', { photoIds })).toEqual({ handoverId: null });
    const { handoverId } = await issueItem(await createItem(orgUnits.north), employees.ana, { photoIds });
    await db.doc(`employees/${employees.ana.id}`).update({ homeUnitId: orgUnits.south.id });
    expect(await runCommand(manager, 'findHandover', { photoIds })).toEqual({ handoverId });

    const media = connectMedia(manager);
    for (const index of [1, 0, 1]) {
        const url = await media.upload(drawPhoto('A', index), getPhotoPath(handoverId, photoIds[index]));
        await runCommand(manager, 'attachHandoverPhoto', { handoverId, photoId: photoIds[index], url });
    }
    const { photoUrls } = await readRecord(`handovers/${handoverId}`);
    expect(photoUrls).toHaveLength(2);
    for (const [index, url] of photoUrls.entries()) {
        expect(getSha256(await connectMedia(managers.regional).download(url))).toBe(getSha256(drawPhoto('A', index)));
        await expect(media.download(url)).rejects.toMatchObject({ reason: 'out_of_scope' });
    }
});

test('a handover accepts only the images that it announced, from a manager who may attach them', async () => {
    const { employees, orgUnits, managers } = company;
    const photoId = randomUUID();
    const { handoverId } = await issueItem(
        await createItem(orgUnits.south),
        employees.georgi,
        { photoIds: [photoId] },
        managers.regional,
    );
    const [media, path] = [connectMedia(managers.regional), getPhotoPath(handoverId, photoId)];
    const attachUrl = (caller, url) => runCommand(caller, 'attachHandoverPhoto', { handoverId, photoId, url });
    await expect(connectMedia(manager).upload(drawPhoto('A'), path)).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(media.upload(buildFileContent(100), path)).rejects.toMatchObject({ reason: 'image_required' });
    await expect(media.upload(drawPhoto('A'), getPhotoPath(handoverId, randomUUID()))).rejects.toMatchObject({
        field: 'photoId',
    });
    await expect(attachUrl(manager, getMediaUrl(path))).rejects.toMatchObject({ reason: 'out_of_scope' });
    await expect(attachUrl(managers.regional, getMediaUrl(path))).rejects.toMatchObject({ reason: 'file_missing' });
    await expect(attachUrl(managers.regional, 'media://documents/other/copy')).rejects.toMatchObject({ field: 'url' });
});
