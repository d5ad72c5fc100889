import { useEffect, useState } from 'react';
import { useIsAppActive } from './useIsAppActive';

/** The current instant, refreshed every `intervalMs` and on a return to the foreground. */
export const useNow = (intervalMs = 60_000) => {
    const [now, setNow] = useState(Date.now);
    const isAppActive = useIsAppActive();
    useEffect(() => {
        setNow((previous) => (Date.now() - previous < 1000 ? previous : Date.now()));
        const timer = setInterval(() => setNow(Date.now()), intervalMs);
        return () => clearInterval(timer);
    }, [intervalMs, isAppActive]);
    return now;
};
