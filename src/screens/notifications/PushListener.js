import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getServices } from '../../context/appServices';
import { useLockStore } from '../../stores/lock.store';
import { useManagerId } from '../../stores/session.store';
import { showToast } from '../../utils/feedback';
import { useOpenNotification } from './useOpenNotification';

const reportFailure = (error) => console.warn('push registration failed', error.message);

/** Connects the PushService to the session. A tap on a system notification waits until the app is unlocked. */
const PushListener = () => {
    const { pushService } = getServices();
    const managerId = useManagerId();
    const isLocked = useLockStore((state) => state.isLocked);
    const [hasPermission, setHasPermission] = useState(true);
    // A new screen keeps whatever was typed into the current one.
    const openNotification = useOpenNotification(StackActions.push);

    useEffect(() => {
        pushService.register().then(setHasPermission, reportFailure);
        return () => {
            pushService.unregister().catch(reportFailure);
        };
    }, [pushService]);
    useEffect(
        () =>
            isLocked
                ? undefined
                : pushService.onOpen((message) => message.managerId === managerId && openNotification(message)),
        [pushService, isLocked, managerId, openNotification],
    );
    useEffect(
        () => (isLocked || hasPermission ? undefined : pushService.onMessage(({ title }) => showToast(title, 'info'))),
        [pushService, isLocked, hasPermission],
    );
    return null;
};

export default PushListener;
