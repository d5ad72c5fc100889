// A company with valid payloads for every command. A new command needs an entry here to pass the guard tests.
import { randomUUID } from 'node:crypto';
import { buildScheduleRecords } from '../../dev/seed/schedules.js';
import { getPhotoPath } from '../../functions/domain/equipment.js';
import { getMediaUrl, PDF_TYPE } from '../../functions/domain/media.js';
import { getScheduleId } from '../../functions/domain/schedule/week.js';
import { HOUR_MS, listDates } from '../../functions/domain/time.js';
import { buildFileRecords } from '../../functions/media/storage.js';
import { buildCompany, buildShift, getRelativeWeekStart } from './company.js';

const toIsoString = (instant) => new Date(instant).toISOString();

const buildScheduleExamples = ({ locations, employees: { ana, luka } }) => {
    const [savedKey, publishedKey] = [2, 3].map((weekOffset) => ({
        locationId: locations.north.id,
        weekStart: getRelativeWeekStart(weekOffset),
    }));
    const [created, updated, deleted] = listDates(savedKey.weekStart, 3).map((date) =>
        buildShift(date, '08:00-16:00', ana),
    );
    const operations = [
        { type: 'create', shift: { ...created, start: toIsoString(created.start), end: toIsoString(created.end) } },
        { type: 'update', shiftId: updated.id, changes: { employeeId: luka.id, role: 'Cook' } },
        { type: 'delete', shiftId: deleted.id },
    ];
    return {
        records: {
            ...buildScheduleRecords({ ...savedKey, shifts: [updated, deleted] }),
            ...buildScheduleRecords({
                ...publishedKey,
                shifts: [buildShift(publishedKey.weekStart, '08:00-16:00', ana)],
            }),
        },
        payloads: {
            saveSchedule: [{ ...savedKey, version: 1, operations }],
            checkSchedule: [{ ...publishedKey, employeeIds: [luka.id] }],
            publishSchedule: [{ ...publishedKey, version: 1 }],
            listAuditEvents: [
                { employeeId: ana.id, cursor: { createdAt: toIsoString(Date.now()), id: randomUUID() } },
                { scheduleId: getScheduleId(savedKey.locationId, savedKey.weekStart) },
            ],
        },
    };
};

const buildShiftRequestExamples = ({ locations, employees: { ana, luka }, createId }) => {
    const dates = listDates(getRelativeWeekStart(1), 5).slice(1);
    const [swapped, covered] = dates.slice(0, 2).map((date) => buildShift(date, '08:00-16:00', ana));
    const [assigned, closed] = dates.slice(2).map((date) => buildShift(date, '08:00-16:00', null, { isOpen: true }));
    const buildApplication = (shift) => ({
        shiftId: shift.id,
        employeeId: luka.id,
        status: 'pending',
        appliedAt: new Date(),
    });
    const [applicationId, swapRequestId] = ['application', 'swap'].map(createId);
    return {
        records: {
            ...buildScheduleRecords({
                locationId: locations.north.id,
                weekStart: getRelativeWeekStart(1),
                isPublished: true,
                shifts: [swapped, covered, assigned, closed],
            }),
            [`shiftApplications/${applicationId}`]: buildApplication(assigned),
            [`shiftApplications/${createId('closedApplication')}`]: buildApplication(closed),
            [`swapRequests/${swapRequestId}`]: { fromShiftId: swapped.id, toEmployeeId: luka.id, status: 'pending' },
        },
        payloads: {
            listFrequentHolders: [{ shiftId: covered.id }],
            rankApplicants: [{ shiftId: assigned.id }],
            assignOpenShift: [{ applicationId }],
            closeApplications: [{ shiftId: closed.id }],
            previewSwap: [{ swapRequestId }],
            decideSwapRequest: [{ swapRequestId, decision: 'approved' }],
            coverShift: [{ shiftId: covered.id, holderId: ana.id, employeeId: luka.id, sickLeaveEnd: dates[1] }],
        },
    };
};

const buildDecisionExamples = ({ employees: { ana }, createId }) => {
    const [decided, cancelled, created] = listDates(getRelativeWeekStart(5), 3).map((date) => ({
        employeeId: ana.id,
        start: date,
        end: date,
    }));
    const bonus = { employeeId: ana.id, amount: '100', currency: 'EUR', reason: 'Stocktake' };
    return {
        records: {
            [`leaveRequests/${createId('decided')}`]: { ...decided, type: 'annual', status: 'pending' },
            [`leaveRequests/${createId('cancelled')}`]: { ...cancelled, type: 'annual', status: 'pending' },
            [`bonuses/${createId('bonus')}`]: { ...bonus, status: 'pending' },
        },
        payloads: {
            previewLeave: [created],
            createLeaveRequest: [{ ...created, type: 'annual', comment: 'Wedding', days: 0.5 }],
            decideLeaveRequest: [
                { leaveRequestId: createId('decided'), decision: 'approved', comment: 'Enjoy', allowOverBalance: true },
            ],
            cancelLeaveRequest: [{ leaveRequestId: createId('cancelled') }],
            createBonus: [bonus],
            decideBonuses: [{ bonusIds: [createId('bonus')], decision: 'approved' }],
        },
    };
};

const buildTeamExamples = ({ orgUnits, locations, managers, employees: { ana, djordje }, createId }) => {
    const getPastDate = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS);
    const entry = { employeeId: ana.id, locationId: locations.north.id };
    const correction = { reason: 'Forgot the card', verifiedBy: 'pin' };
    const changes = {
        managerId: managers.regional.id,
        homeUnitId: orgUnits.south.id,
        roles: ['Cook'],
        weeklyHours: 32,
        unavailableWeekdays: [7],
    };
    return {
        records: {
            [`employees/${createId('former')}`]: { firstName: 'Pavle', homeUnitId: orgUnits.north.id, active: false },
            [`timesheetEntries/${createId('open')}`]: { ...entry, source: 'device', clockIn: getPastDate(10) },
            [`timesheetEntries/${createId('manual')}`]: {
                ...entry,
                source: 'manual',
                clockIn: getPastDate(50),
                clockOut: getPastDate(45),
            },
        },
        payloads: {
            createTimesheetEntry: [
                {
                    ...entry,
                    ...correction,
                    clockIn: toIsoString(getPastDate(90)),
                    clockOut: toIsoString(getPastDate(85)),
                },
            ],
            closeTimesheetEntry: [
                { ...correction, timesheetEntryId: createId('open'), clockOut: toIsoString(getPastDate(5)) },
            ],
            deleteTimesheetEntry: [{ ...correction, timesheetEntryId: createId('manual') }],
            updateEmployee: [{ employeeId: djordje.id, changes }],
            openFormerEmployeeShifts: [{ employeeId: createId('former') }],
            checkSession: [{}],
            refreshAttendance: [{}],
        },
    };
};

const buildUploadRecords = (path, contentType, manager) =>
    Object.fromEntries(
        buildFileRecords(path, Buffer.from('content'), contentType, Date.now()).map(([recordPath, record]) => [
            recordPath,
            { ...record, uploadedBy: manager.id },
        ]),
    );

const buildDocumentExamples = ({ managers, employees: { ana }, createId }) => {
    const [documentId, templateId, qrCode] = ['document', 'template', 'code'].map(createId);
    const originalPath = `documents/${documentId}/original`;
    return {
        records: {
            [`documentTemplates/${templateId}`]: { name: 'Letter', fields: ['purpose'] },
            [`documents/${documentId}`]: {
                employeeId: ana.id,
                title: 'Annex',
                status: 'issued',
                qrCode,
                copyUrl: 'https://files.zrno.example/annex.pdf',
            },
            ...buildUploadRecords(originalPath, PDF_TYPE, managers.regional),
        },
        payloads: {
            generateDocument: [
                { templateId, employeeId: ana.id, fieldValues: { purpose: 'Visa' }, date: '2027-01-07' },
            ],
            matchDocument: [{ qrCode }],
            updateDocumentStatus: [{ documentId, status: 'awaiting_signature' }],
            attachSignedOriginal: [{ documentId, urls: [getMediaUrl(originalPath)], allowReplace: true }],
        },
    };
};

const buildEquipmentExamples = ({ orgUnits, managers, employees: { ana }, createId }) => {
    const [handoverId, photoId] = [createId('handover'), randomUUID()];
    const photoPath = getPhotoPath(handoverId, photoId);
    const buildItem = (name) => ({ name: 'Tablet', serial: createId(name), unitId: orgUnits.north.id });
    const buildHandover = (name) => ({ serial: createId(name), employeeId: ana.id, photoIds: [randomUUID()] });
    return {
        records: {
            [`equipmentItems/${createId('available')}`]: { ...buildItem('available'), status: 'available' },
            [`equipmentItems/${createId('broken')}`]: { ...buildItem('broken'), status: 'available' },
            [`equipmentItems/${createId('issued')}`]: { ...buildItem('issued'), status: 'issued', holderId: ana.id },
            [`handovers/${handoverId}`]: {
                kind: 'issue',
                itemId: createId('issued'),
                itemName: 'Tablet',
                employeeId: ana.id,
                at: new Date(),
                photoIds: [photoId],
                photoUrls: [],
                recordedBy: managers.regional.id,
            },
            ...buildUploadRecords(photoPath, 'image/jpeg', managers.regional),
        },
        payloads: {
            createEquipmentItem: [buildItem('new')],
            retireEquipmentItem: [{ itemId: createId('broken') }],
            issueEquipment: [buildHandover('available')],
            returnEquipment: [{ ...buildHandover('issued'), condition: 'Good' }],
            findHandover: [{ photoIds: [photoId] }],
            attachHandoverPhoto: [{ handoverId, photoId, url: getMediaUrl(photoPath) }],
        },
    };
};

/** Builds a company whose `regional` manager can run each of `payloadsByCommand` once, in any order. */
export const buildCommandExamples = () => {
    const company = buildCompany();
    const examples = [
        buildScheduleExamples,
        buildShiftRequestExamples,
        buildDecisionExamples,
        buildTeamExamples,
        buildDocumentExamples,
        buildEquipmentExamples,
    ].map((buildExamples) => buildExamples(company));
    return {
        ...company,
        recordsByPath: Object.assign(company.recordsByPath, ...examples.map(({ records }) => records)),
        payloadsByCommand: Object.assign({}, ...examples.map(({ payloads }) => payloads)),
    };
};
