import { createContext, useContext, useMemo } from 'react';

/**
 * What a feature adds to the app. Each entry also has a unique `key` and a numeric `order`.
 *
 * @typedef {object} Feature
 * @property {Record<string, Function>} [screens] Components by route name.
 * @property {{icon: string, labelKey: string, route: string}[]} [shortcuts] Links on Home.
 * @property {{Component: Function}[]} [homeSections]
 * @property {{Component: Function}[]} [sessionTasks] Mounted from the first unlock until the session ends.
 * @property {{labelKey: string, Component: Function}[]} [profileTabs] `Component` receives `employee`.
 * @property {{icon: string, labelKey: string, route: string}[]} [profileActions] The route receives `employeeId`.
 * @property {{icon: string, labelKey: string, route: string}[]} [scheduleActions] The route receives `scheduleId`.
 * @property {{icon: string, labelKey: string, Sheet: Function}[]} [shiftActions] For an assigned, published shift.
 *     `Sheet` receives `scheduleId`, `shiftId` and `onClose`.
 * @property {{getRoute: (targetId: string) => [string, object]}[]} [targets] `key` is a notification's `targetType`.
 */

export const FeatureContext = createContext([]);

/** @type {(kind: keyof Feature) => object[]} Every feature's entries of one kind, sorted by `order`. */
export const useFeatureEntries = (kind) => {
    const features = useContext(FeatureContext);
    return useMemo(
        () => features.flatMap((feature) => feature[kind] ?? []).sort((first, second) => first.order - second.order),
        [features, kind],
    );
};
