import CoverSheet from './CoverSheet';
import OpenShiftScreen from './OpenShiftScreen';
import RequestsScreen from './RequestsScreen';
import SwapRequestScreen from './SwapRequestScreen';
import WaitingCounts from './WaitingCounts';

export default {
    screens: { Requests: RequestsScreen, OpenShift: OpenShiftScreen, SwapRequest: SwapRequestScreen },
    shortcuts: [{ key: 'requests', order: 50, icon: 'repeat', labelKey: 'requests.title', route: 'Requests' }],
    homeSections: [{ key: 'waiting', order: 30, Component: WaitingCounts }],
    shiftActions: [
        { key: 'cover', order: 10, icon: 'user-plus', labelKey: 'requests.cover.action', Sheet: CoverSheet },
    ],
    targets: [
        { key: 'shift', order: 50, getRoute: (id) => ['OpenShift', { id }] },
        { key: 'swapRequest', order: 51, getRoute: (id) => ['SwapRequest', { id }] },
    ],
};
