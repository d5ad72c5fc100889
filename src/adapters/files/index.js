import { callFunction } from '../../services/command.service';
import { createMediaStore } from '../../services/mediaStore.service';
import { camera } from './camera';
import { convertImage } from './convertImage';
import { fileDialogs } from './fileDialogs';
import { fileSystem } from './fileSystem';
import PdfView from './PdfView';

export const fileServices = {
    camera,
    convertImage,
    fileDialogs,
    fileSystem,
    mediaStore: createMediaStore({ fileSystem, callFunction }),
    PdfView,
};
