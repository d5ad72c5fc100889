import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RequestBrowser from '../../components/RequestBrowser';
import ScreenLayout from '../../components/ScreenLayout';
import { useIsTablet } from '../../hooks/useIsTablet';
import OpenShiftDetail from './OpenShiftDetail';
import OpenShiftList from './OpenShiftList';
import SwapDetail from './SwapDetail';
import SwapList from './SwapList';

const TABS = {
    openShifts: { List: OpenShiftList, Detail: OpenShiftDetail, detailRoute: 'OpenShift' },
    swaps: { List: SwapList, Detail: SwapDetail, detailRoute: 'SwapRequest' },
};

/** Route parameter: optionally `tab`, a key of TABS. */
const RequestsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const isTablet = useIsTablet();
    const tab = route.params?.tab ?? 'openShifts';
    const { List, Detail, detailRoute } = TABS[tab];
    const [selectionsByTab, setSelectionsByTab] = useState({});
    const selection = selectionsByTab[tab];
    const selectRecord = (record) => {
        const params = record && { id: record.id, listedRecord: record };
        if (isTablet) {
            setSelectionsByTab({ ...selectionsByTab, [tab]: params });
        } else {
            navigation.navigate(detailRoute, params);
        }
    };
    return (
        <ScreenLayout title={t('requests.title')}>
            <RequestBrowser
                tabs={{
                    label: t('requests.title'),
                    options: Object.keys(TABS).map((value) => ({ value, label: t(`requests.${value}`) })),
                    value: tab,
                    onChange: (value) => navigation.setParams({ tab: value }),
                }}
                detail={selection ? <Detail key={selection.id} {...selection} onOpenNext={selectRecord} /> : null}
            >
                <List selectedId={selection?.id} onSelect={selectRecord} />
            </RequestBrowser>
        </ScreenLayout>
    );
};

export default RequestsScreen;
