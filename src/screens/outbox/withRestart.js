import { useReducer } from 'react';

/** Gives `Form` the prop `onRestart`, which mounts it anew. */
export const withRestart = (Form) => {
    const RestartableForm = (props) => {
        const [restartCount, restartForm] = useReducer((count) => count + 1, 0);
        return <Form key={restartCount} {...props} onRestart={restartForm} />;
    };
    return RestartableForm;
};
