import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppIcon from '../../components/AppIcon';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import QueryBoundary from '../../components/QueryBoundary';
import { useLocations } from '../../hooks/useOrganization';
import { useLateArrivals } from './useLateArrivals';

const MAX_ROW_COUNT = 6;

const LateSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { query, records, renderRow, actionSheet } = useLateArrivals();
    if (useLocations().records.length === 0) {
        return null;
    }
    const showAllAction = {
        label: t('home.seeAllLate', { total: records.length }),
        onPress: () => navigation.navigate('LateArrivals'),
    };
    return (
        <QueryBoundary queries={[query]}>
            <ListSection title={t('home.lateNow')} action={records.length > MAX_ROW_COUNT ? showAllAction : null}>
                {records.length > 0 ? (
                    records.slice(0, MAX_ROW_COUNT).map(renderRow)
                ) : (
                    <ListItem leading={<AppIcon name="check-circle" tone="success" />} title={t('home.nobodyLate')} />
                )}
            </ListSection>
            {actionSheet}
        </QueryBoundary>
    );
};

export default LateSection;
