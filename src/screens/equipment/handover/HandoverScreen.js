import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ScreenLayout from '../../../components/ScreenLayout';
import Spinner from '../../../components/Spinner';
import { usePhotoQueueStore } from '../../../stores/photoQueue.store';
import HandoverForm from './HandoverForm';
import { HANDOVER_ROUTES } from './routes';

const HandoverScreen = ({ route }) => {
    const { t } = useTranslation();
    const kind = route.name === HANDOVER_ROUTES.issue ? 'issue' : 'return';
    const isQueueLoaded = usePhotoQueueStore((state) => state.isLoaded);
    const [restartCount, setRestartCount] = useState(0);
    return (
        <ScreenLayout title={t(`equipment.${kind}.title`)}>
            {isQueueLoaded ? (
                <HandoverForm
                    key={restartCount}
                    kind={kind}
                    initialValues={route.params}
                    onRestart={() => setRestartCount(restartCount + 1)}
                />
            ) : (
                <View className="flex-1 justify-center">
                    <Spinner size="large" />
                </View>
            )}
        </ScreenLayout>
    );
};

export default HandoverScreen;
