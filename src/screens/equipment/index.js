import EquipmentScreen from './EquipmentScreen';
import EquipmentTab from './EquipmentTab';
import HandoverScreen from './handover/HandoverScreen';
import { HANDOVER_ROUTES } from './handover/routes';
import ItemScreen from './ItemScreen';
import PhotoQueueScreen from './queue/PhotoQueueScreen';
import PhotoQueueSection from './queue/PhotoQueueSection';
import PhotoQueueTask from './queue/PhotoQueueTask';

export default {
    screens: {
        Equipment: EquipmentScreen,
        EquipmentItem: ItemScreen,
        [HANDOVER_ROUTES.issue]: HandoverScreen,
        [HANDOVER_ROUTES.return]: HandoverScreen,
        PhotoQueue: PhotoQueueScreen,
    },
    shortcuts: [{ key: 'equipment', order: 80, icon: 'package', labelKey: 'equipment.title', route: 'Equipment' }],
    homeSections: [{ key: 'photoQueue', order: 35, Component: PhotoQueueSection }],
    sessionTasks: [{ key: 'photoQueue', order: 80, Component: PhotoQueueTask }],
    profileTabs: [{ key: 'equipment', order: 70, labelKey: 'equipment.title', Component: EquipmentTab }],
    profileActions: [
        {
            key: 'issueEquipment',
            order: 80,
            icon: 'package',
            labelKey: 'equipment.issue.open',
            route: HANDOVER_ROUTES.issue,
        },
    ],
    targets: [{ key: 'equipmentItem', order: 80, getRoute: (itemId) => ['EquipmentItem', { itemId }] }],
};
