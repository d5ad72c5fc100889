import { useEffect, useImperativeHandle, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission, usePhotoOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { PHOTO_FORMAT } from '../../services/pickedFile.service';
import { moveIntoStorage } from './fileSystem';

// The scanner output is recreated whenever the identity of its format list changes.
const BARCODE_FORMATS = { qr: ['qr-code'], any: ['all-formats'] };

const PHOTO_OPTIONS = {
    targetResolution: { width: (PHOTO_FORMAT.maxSidePixels * 3) / 4, height: PHOTO_FORMAT.maxSidePixels },
    containerFormat: 'jpeg',
    quality: PHOTO_FORMAT.quality,
};

/** @type {() => 'granted' | 'pending' | 'denied'} Asks the first time that it is used. */
const useAccess = () => {
    const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
    const [wasRequested, setWasRequested] = useState(false);
    useEffect(() => {
        if (canRequestPermission && !wasRequested) {
            requestPermission().finally(() => setWasRequested(true));
        }
    }, [canRequestPermission, wasRequested, requestPermission]);
    if (hasPermission) {
        return 'granted';
    }
    return canRequestPermission && !wasRequested ? 'pending' : 'denied';
};

const Viewfinder = ({ output, isActive, isTorchOn, onError }) => {
    const backDevice = useCameraDevice('back');
    const frontDevice = useCameraDevice('front');
    const device = backDevice ?? frontDevice;
    const torchMode = isTorchOn ? 'on' : 'off';
    const [isStarted, setIsStarted] = useState(false);
    return device ? (
        <Camera
            style={StyleSheet.absoluteFill}
            device={device}
            outputs={[output]}
            isActive={isActive}
            torchMode={device.hasTorch && isActive && isStarted ? torchMode : undefined}
            resizeMode="contain"
            enableNativeTapToFocusGesture
            onStarted={() => setIsStarted(true)}
            onStopped={() => setIsStarted(false)}
            onError={onError}
        />
    ) : null;
};

/** `ref.takePhoto()` resolves with a FileSource. */
const PhotoView = ({ ref, ...viewfinderProps }) => {
    const output = usePhotoOutput(PHOTO_OPTIONS);
    useImperativeHandle(ref, () => ({
        takePhoto: async () => {
            const { filePath } = await output.capturePhotoToFile({}, {});
            return { saveAs: (name) => moveIntoStorage(filePath, name) };
        },
    }));
    return <Viewfinder output={output} {...viewfinderProps} />;
};

/** Calls `onScan` with the text of a code for every frame that shows one. `format` is `qr` or `any`. */
const ScannerView = ({ format, onScan, ...viewfinderProps }) => {
    const output = useBarcodeScannerOutput({
        barcodeFormats: BARCODE_FORMATS[format],
        onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
        onError: (error) => console.warn('a frame was not scanned', error.message),
    });
    return <Viewfinder output={output} {...viewfinderProps} />;
};

export const camera = { useAccess, openSettings: () => Linking.openSettings(), PhotoView, ScannerView };
