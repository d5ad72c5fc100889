import { useEffect } from 'react';
import { clearTemporaryFiles } from '../../../services/media.service';

/** Deletes downloaded files when the session ends, and at its start those that a terminated app left. */
const TemporaryFileCleanup = () => {
    useEffect(() => {
        clearTemporaryFiles();
        return clearTemporaryFiles;
    }, []);
    return null;
};

export default TemporaryFileCleanup;
