import { randomUUID } from 'node:crypto';
import { getPhotoPath } from '../../functions/domain/equipment.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { addFile, drawPhoto } from './files.js';

/** `handovers` lists `[employeeId, age in days, condition]`, oldest first; one with a condition is a return. */
const ITEMS = [
    {
        name: 'Order tablet',
        serial: 'TB-2291-044',
        unitId: 'dorcol',
        handovers: [
            ['dorcol-1', 120],
            ['dorcol-1', 35, 'Light scratches on the back'],
            ['dorcol-9', 30],
        ],
    },
    { name: 'Order tablet', serial: 'TB-2291-045', unitId: 'dorcol' },
    { name: 'Card terminal', serial: 'POS-77310', unitId: 'dorcol', handovers: [['dorcol-0', 12]] },
    { name: 'Shop keys', serial: 'KEY-DOR-02', unitId: 'dorcol', handovers: [['dorcol-former', 200]] },
    { name: 'Label printer', serial: 'LP-0418', unitId: 'dorcol', status: 'retired' },
    { name: 'Probe thermometer', serial: 'TH-5520', unitId: 'vracar', handovers: [['vracar-6', 48]] },
    { name: 'Card terminal', serial: 'POS-77342', unitId: 'podgorica' },
    { name: 'Служебен телефон', serial: 'PH-90817', unitId: 'sofia', handovers: [['sofia-1', 5]] },
    { name: 'Spare laptop', serial: 'LT-3007' },
];

const addItem = (records, { handovers = [], ...item }, now) => {
    const itemId = item.serial.toLowerCase();
    const [holderId, , returnCondition] = handovers.at(-1) ?? [];
    records[`equipmentItems/${itemId}`] = {
        status: 'available',
        ...item,
        ...(holderId && !returnCondition && { status: 'issued', holderId }),
    };
    handovers.forEach(([employeeId, ageDays, condition = null], handoverIndex) => {
        const handoverId = `${itemId}-${handoverIndex}`;
        const photoIds = [randomUUID(), randomUUID()];
        const photoUrls = photoIds.map((photoId, photoIndex) =>
            addFile(
                records,
                getPhotoPath(handoverId, photoId),
                drawPhoto(item.serial, handoverIndex + photoIndex),
                'image/jpeg',
            ),
        );
        records[`handovers/${handoverId}`] = {
            itemId,
            itemName: item.name,
            employeeId,
            kind: condition ? 'return' : 'issue',
            at: new Date(now - ageDays * DAY_MS),
            condition,
            photoIds,
            photoUrls,
            recordedBy: 'jelena',
        };
    });
};

/** @type {(records: Record<string, object>, now: number) => void} Adds items, and their handovers with photos. */
export const addEquipment = (records, now) => ITEMS.forEach((item) => addItem(records, item, now));
