import { assertOriginalFiles } from '@smena/functions/domain/documents/signedOriginal';
import { useEffect, useRef, useState } from 'react';
import { deleteFile, importFile } from '../../services/media.service';

/** The files of a signed original that is being assembled. They are deleted when the screen closes. */
export const useOriginalFiles = () => {
    const [files, setFiles] = useState([]);
    const filesRef = useRef(files);
    useEffect(() => () => filesRef.current.forEach(deleteFile), []);

    const replaceFiles = (nextFiles) => {
        filesRef.current = nextFiles;
        setFiles(nextFiles);
    };
    const addFile = async (source) => {
        const file = await importFile(source);
        try {
            assertOriginalFiles([...filesRef.current, file]);
        } catch (error) {
            await deleteFile(file);
            throw error;
        }
        replaceFiles([...filesRef.current, file]);
    };
    const removeFile = (file) => {
        replaceFiles(filesRef.current.filter((other) => other !== file));
        return deleteFile(file);
    };
    return { files, addFile, removeFile };
};
