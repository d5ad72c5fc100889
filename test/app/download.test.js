import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fileSystem } from '../../src/adapters/files/fileSystem';

const { downloadFile } = NativeModules.RNFSManager;
const downloadContract = () => fileSystem.download('https://files.example/contract.pdf', 'photos/contract.pdf');

test('a download succeeds only with status 200', async () => {
    downloadFile.mockResolvedValueOnce({ statusCode: 200 }).mockResolvedValueOnce({ statusCode: 404 });
    await downloadContract();
    expect(downloadFile.mock.lastCall[0].toFile).toBe('/documents/smena/photos/contract.pdf');
    await expect(downloadContract()).rejects.toThrow('status 404');
});

test('a download that iOS suspends after a lost connection fails', async () => {
    downloadFile.mockImplementation(
        ({ jobId }) => new Promise(() => DeviceEventEmitter.emit('DownloadResumable', { jobId })),
    );
    await expect(downloadContract()).rejects.toThrow('interrupted');
});
