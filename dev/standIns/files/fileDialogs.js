import { createFileSource, fileSystem } from './fileSystem';

const createObjectUrl = async ({ name, contentType }) =>
    URL.createObjectURL(new Blob([await fileSystem.readBlob(name)], { type: contentType }));

export const fileDialogs = {
    pickFiles: () =>
        new Promise((resolve) => {
            const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
            input.addEventListener('change', () => resolve([...input.files].map(createFileSource)));
            input.addEventListener('cancel', () => resolve([]));
            input.click();
        }),
    saveFile: async (file, fileName) => {
        Object.assign(document.createElement('a'), { href: await createObjectUrl(file), download: fileName }).click();
        return true;
    },
    shareFile: async (file) => {
        window.open(await createObjectUrl(file));
    },
};
