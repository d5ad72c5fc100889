import { useTranslation } from 'react-i18next';
import GroupedList from '../../components/GroupedList';
import MessageState from '../../components/MessageState';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import { useLateArrivals } from './useLateArrivals';

/** The whole list, when it is too long for Home. */
const LateArrivalsScreen = () => {
    const { t } = useTranslation();
    const { query, records, renderRow, actionSheet } = useLateArrivals();
    return (
        <ScreenLayout title={t('home.lateNow')}>
            <QueryBoundary queries={[query]}>
                <GroupedList
                    sections={[{ key: 'late', data: records }]}
                    renderItem={renderRow}
                    emptyState={<MessageState icon="check-circle" tone="success" title={t('home.nobodyLate')} />}
                />
            </QueryBoundary>
            {actionSheet}
        </ScreenLayout>
    );
};

export default LateArrivalsScreen;
