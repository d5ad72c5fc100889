export const addDocuments = () => {};
