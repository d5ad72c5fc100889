export const addDecisions = () => {};
