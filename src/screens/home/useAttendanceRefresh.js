import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { refreshAttendance } from '../../services/attendance.service';
import { useIsOffline } from '../../stores/connection.store';

/** A failure is not shown, since the per-minute job makes the same update. */
export const refreshInBackground = () =>
    refreshAttendance().catch((error) => console.warn('attendance was not refreshed', error.reason));

/** Refreshes attendance whenever the screen comes into view or the connection returns. */
export const useAttendanceRefresh = () => {
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const isOffline = useIsOffline();
    useEffect(() => {
        if (isFocused && isAppActive && !isOffline) {
            refreshInBackground();
        }
    }, [isFocused, isAppActive, isOffline]);
};
