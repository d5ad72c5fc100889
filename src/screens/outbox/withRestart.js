import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { DraftIdContext } from '../../hooks/useDraftForm';

/** Gives `Form` the prop `onRestart`, which mounts it with a new draft. The route parameter `draftId` selects its first. */
export const withRestart = (Form) => {
    const RestartableForm = (props) => {
        const [draftId, setDraftId] = useState(props.route?.params?.draftId);
        return (
            <DraftIdContext.Provider value={draftId}>
                <Form key={draftId} {...props} onRestart={() => setDraftId(createUuid())} />
            </DraftIdContext.Provider>
        );
    };
    return RestartableForm;
};
