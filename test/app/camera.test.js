import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { camera } from '../../src/adapters/files/camera';

// The Camera component drives a native session. The library's hooks are real.
jest.mock('react-native-vision-camera', () => ({
    ...jest.requireActual('react-native-vision-camera'),
    Camera: 'Camera',
}));

const cameraFactory = NitroModules.createHybridObject('CameraFactory');
const scannerFactory = NitroModules.createHybridObject('BarcodeScannerFactory');

test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['not-determined', 'denied'],
])('the permission is requested once, and the status %s means %s', async (status, expectedAccess) => {
    cameraFactory.cameraPermissionStatus = 'not-determined';
    cameraFactory.requestCameraPermission = jest.fn(async () => (cameraFactory.cameraPermissionStatus = status));
    const { result } = renderHook(camera.useAccess);
    expect(result.current).toBe('pending');
    await waitFor(() => expect(result.current).toBe(expectedAccess));
    expect(cameraFactory.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test('a photo is captured as JPEG, and moved into storage', async () => {
    cameraFactory.createPhotoOutput = jest.fn(() => ({
        capturePhotoToFile: async () => ({ filePath: '/capture.jpg' }),
    }));
    const viewRef = createRef();
    render(<camera.PhotoView ref={viewRef} isActive />);
    await (await viewRef.current.takePhoto()).saveAs('photos/page.jpg');
    expect(cameraFactory.createPhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
    expect(NativeModules.RNFSManager.moveFile).toHaveBeenCalledWith(
        '/capture.jpg',
        '/documents/smena/photos/page.jpg',
        {},
    );
});

test('the scanner reports only frames with text, and sets the torch only after the session starts', () => {
    scannerFactory.createBarcodeScannerOutput = jest.fn(() => ({}));
    const handleScan = jest.fn();
    render(<camera.ScannerView format="qr" isActive isTorchOn onScan={handleScan} />);
    expect(screen.root.props.torchMode).toBeUndefined();
    fireEvent(screen.root, 'started');
    expect(screen.root.props.torchMode).toBe('on');

    expect(scannerFactory.createBarcodeScannerOutput).toHaveBeenCalledTimes(1);
    const [{ barcodeFormats, onBarcodeScanned }] = scannerFactory.createBarcodeScannerOutput.mock.lastCall;
    expect(barcodeFormats).toEqual(['qr-code']);
    [[], [{ rawValue: undefined }], [{ rawValue: 'SN-1042' }]].forEach((barcodes) => onBarcodeScanned(barcodes));
    expect(handleScan.mock.calls).toEqual([['SN-1042']]);
});
