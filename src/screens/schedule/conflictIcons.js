const CONFLICT_ICONS = {
    approved_leave: 'sun',
    pending_leave: 'sun',
    short_rest: 'moon',
    weekly_hours_exceeded: 'clock',
    inactive_employee: 'user-x',
    unassigned_shift: 'user-plus',
    pending_suggestion: 'zap',
};

export const getConflictIcon = (type) => CONFLICT_ICONS[type] ?? 'alert-circle';
