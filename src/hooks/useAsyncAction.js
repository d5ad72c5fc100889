import { useRef, useState } from 'react';
import { showErrorToast } from '../utils/feedback';

// The sign-in screen reports an ended session. A toast could reach the next one, which may be another manager's.
const reportError = (error) => error.reason !== 'session_expired' && showErrorToast(error);

/** Wraps a handler so that it cannot run twice at once. A rejection that it does not catch is shown as a toast. */
export const useAsyncAction = (action) => {
    const [isRunning, setIsRunning] = useState(false);
    const isRunningRef = useRef(false);
    const runAction = async (...parameters) => {
        const result = isRunningRef.current ? null : action(...parameters);
        if (typeof result?.then !== 'function') {
            return;
        }
        isRunningRef.current = true;
        setIsRunning(true);
        await result.catch(reportError);
        isRunningRef.current = false;
        setIsRunning(false);
    };
    return [runAction, isRunning];
};
