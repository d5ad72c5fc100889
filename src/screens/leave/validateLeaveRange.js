import { findRangeProblem } from '@smena/functions/domain/leave';

/** A zod refinement that reports an invalid `{start, end}` on the `end` field. */
export const validateLeaveRange = (range, context) => {
    const problem = findRangeProblem(range);
    if (problem) {
        context.addIssue({ code: 'custom', path: ['end'], message: `leave.form.${problem}` });
    }
};
