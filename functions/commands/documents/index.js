import attachSignedOriginal from './attachSignedOriginal.js';
import generateDocument from './generateDocument.js';
import matchDocument from './matchDocument.js';
import updateDocumentStatus from './updateDocumentStatus.js';

export default { attachSignedOriginal, generateDocument, matchDocument, updateDocumentStatus };
