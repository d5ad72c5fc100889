import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryBoundary from '../../components/QueryBoundary';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import { useSubscription } from '../../hooks/useSubscription';
import { PENDING_BONUSES_QUERY } from '../../services/bonus.service';
import BonusSheet from './BonusSheet';
import DecidedBonuses from './DecidedBonuses';
import PendingBonuses from './PendingBonuses';

const STATUSES = ['pending', 'approved', 'rejected'];

/** Route parameters: optionally `bonusId` and `listedBonus`, which open one bonus above the list. */
const BonusesScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const [status, setStatus] = useState(STATUSES[0]);
    const pending = useSubscription(PENDING_BONUSES_QUERY);
    const showBonus = (bonus) => navigation.setParams({ bonusId: bonus?.id, listedBonus: bonus });
    return (
        <ScreenLayout
            title={t('bonuses.title')}
            actions={[
                {
                    icon: 'plus',
                    tone: 'accent',
                    label: t('bonuses.form.title'),
                    requiresConnection: true,
                    onPress: () => navigation.navigate('BonusForm'),
                },
            ]}
        >
            <View className="w-full max-w-[720px] self-center px-4 pt-4">
                <SegmentedControl
                    label={t('bonuses.title')}
                    options={STATUSES.map((value) => ({ value, label: t(`requests.status.${value}`) }))}
                    value={status}
                    onChange={setStatus}
                />
            </View>
            {status === 'pending' ? (
                <QueryBoundary queries={[pending]}>
                    {() => <PendingBonuses bonuses={pending.data} onOpen={showBonus} />}
                </QueryBoundary>
            ) : (
                <DecidedBonuses key={status} status={status} onOpen={showBonus} />
            )}
            {route.params?.bonusId ? <BonusSheet {...route.params} onClose={() => showBonus(undefined)} /> : null}
        </ScreenLayout>
    );
};

export default BonusesScreen;
