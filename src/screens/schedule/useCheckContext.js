import { MAX_WEEK_SHIFT_COUNT } from '@smena/functions/domain/limits';
import { DEFAULT_POLICY } from '@smena/functions/domain/policy';
import { createCheckContext } from '@smena/functions/domain/schedule/conflicts';
import { union } from 'es-toolkit/array';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useEmployees } from '../../hooks/useOrganization';
import { useStableCallback } from '../../hooks/useStableCallback';
import { isTransientError } from '../../services/command.service';
import { cacheCheckInput, fetchCheckInput, readCachedCheckInput } from '../../services/schedule.service';
import { useIsOffline } from '../../stores/connection.store';

const RETRY_DELAY_MS = 5000;

const EMPTY_INPUT = {
    minRestMinutes: DEFAULT_POLICY.minRestMinutes,
    employees: [],
    outsideShifts: [],
    leaveRequests: [],
};

/**
 * Provides the context for checking a schedule locally. It uses the cached copy first, and reloads when the screen,
 * the app or the connection returns. `checkedIds` are the people whose outside shifts and leave it holds.
 *
 * @type {(scheduleId: string, week: object, employeeIds: string[]) => {checkContext: object, checkedIds: Set<string>, refreshCheck: () => Promise<void>, includeEmployees: (ids: string[]) => void}}
 */
export const useCheckContext = (scheduleId, week, employeeIds) => {
    const { records: employees } = useEmployees();
    const [loaded, setLoaded] = useState(null);
    const [failure, setFailure] = useState(null);
    const lastRequestRef = useRef(null);
    const isWatched = [useContext(ScreenFocusContext), useIsAppActive(), !useIsOffline()].every(Boolean);

    const loadInput = useStableCallback(async (extraIds = []) => {
        const ids = union([...employeeIds, ...extraIds], [...(lastRequestRef.current ?? [])]);
        const request = new Set(ids);
        lastRequestRef.current = request;
        const input = await fetchCheckInput(scheduleId, ids.slice(0, MAX_WEEK_SHIFT_COUNT));
        if (lastRequestRef.current === request) {
            setLoaded({ scheduleId, input });
            cacheCheckInput(scheduleId, input);
        }
    });
    // The server repeats the check before it publishes, so a failed reload only leaves the hints outdated.
    const refreshCheck = useStableCallback((extraIds) =>
        loadInput(extraIds).catch((error) => {
            if (isTransientError(error)) {
                setFailure({ scheduleId, ids: [...(lastRequestRef.current ?? []), ...(extraIds ?? [])] });
            }
            lastRequestRef.current = null;
        }),
    );
    const includeEmployees = useStableCallback((ids) => {
        if (isWatched && ids.some((id) => !lastRequestRef.current?.has(id))) {
            refreshCheck(ids);
        }
    });

    useEffect(() => {
        let isCurrent = true;
        readCachedCheckInput(scheduleId).then((input) =>
            setLoaded((previous) =>
                input && isCurrent && previous?.scheduleId !== scheduleId ? { scheduleId, input } : previous,
            ),
        );
        return () => {
            isCurrent = false;
            lastRequestRef.current = null;
        };
    }, [scheduleId]);
    useEffect(() => {
        if (isWatched) {
            refreshCheck();
        }
    }, [scheduleId, isWatched, refreshCheck]);
    useEffect(() => {
        if (isWatched && failure?.scheduleId === scheduleId) {
            const timer = setTimeout(() => {
                setFailure(null);
                refreshCheck(failure.ids);
            }, RETRY_DELAY_MS);
            return () => clearTimeout(timer);
        }
    }, [failure, scheduleId, isWatched, refreshCheck]);
    useEffect(() => includeEmployees(employeeIds), [employeeIds, includeEmployees]);

    const input = loaded?.scheduleId === scheduleId ? loaded.input : EMPTY_INPUT;
    return useMemo(
        () => ({
            checkContext: createCheckContext({ ...input, week, employees: [...input.employees, ...employees] }),
            checkedIds: new Set(input.employees.map(({ id }) => id)),
            refreshCheck,
            includeEmployees,
        }),
        [input, week, employees, refreshCheck, includeEmployees],
    );
};
