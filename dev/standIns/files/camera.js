// The simulated camera sees an image or PDF page that the developer chooses.
import jsQR from 'jsqr';
import { useEffect, useImperativeHandle, useRef } from 'react';
import AppText from '../../../src/components/AppText';
import { getDeviceState, setDeviceState } from '../deviceState';
import { createFileSource } from './fileSystem';
import { renderPdfPages } from './pdfPages';

const MAX_FRAME_SIDE = 1920;
const JPEG_QUALITY = 0.75;

const drawTestPattern = (canvas) => {
    const context = canvas.getContext('2d', { willReadFrequently: true });
    const gradient = context.createLinearGradient(0, 0, canvas.width, canvas.height);
    gradient.addColorStop(0, '#98A2B3');
    gradient.addColorStop(1, '#344054');
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
};

const drawFile = async (canvas, file) => {
    const [image] = file.type === 'application/pdf' ? await renderPdfPages(file, 1) : [await createImageBitmap(file)];
    const scale = Math.min(1, MAX_FRAME_SIDE / Math.max(image.width, image.height));
    Object.assign(canvas, { width: image.width * scale, height: image.height * scale, ariaLabel: file.name });
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
};

const Viewfinder = ({ canvasRef, isActive, onFrame, onError }) => {
    useEffect(() => drawTestPattern(canvasRef.current), [canvasRef]);
    const handleChange = ({ target }) => {
        drawFile(canvasRef.current, target.files[0]).then(onFrame, onError);
        target.value = '';
    };
    return (
        <label
            className={`absolute inset-0 flex cursor-pointer items-end justify-center ${isActive ? '' : 'invisible'}`}
        >
            <canvas
                ref={canvasRef}
                role="img"
                aria-label="Test pattern"
                width={720}
                height={960}
                className="absolute h-full w-full object-contain"
            />
            <AppText variant="compact" tone="inverse" className="m-3 rounded-md bg-scrim px-3 py-2 text-center">
                Simulated camera: click to choose the image or PDF that it sees
            </AppText>
            <input
                type="file"
                accept="image/*,application/pdf"
                className="sr-only"
                disabled={!isActive}
                onChange={handleChange}
            />
        </label>
    );
};

const PhotoView = ({ ref, isActive, onError }) => {
    const canvasRef = useRef(null);
    useImperativeHandle(ref, () => ({
        takePhoto: () =>
            new Promise((resolve) => canvasRef.current.toBlob(resolve, 'image/jpeg', JPEG_QUALITY)).then(
                createFileSource,
            ),
    }));
    return <Viewfinder canvasRef={canvasRef} isActive={isActive} onError={onError} />;
};

/** Decodes QR codes only, whatever the `format`. */
const ScannerView = ({ isActive, onScan, onError }) => {
    const canvasRef = useRef(null);
    const decodeFrame = () => {
        const { width, height } = canvasRef.current;
        const code = jsQR(canvasRef.current.getContext('2d').getImageData(0, 0, width, height).data, width, height);
        if (code) {
            onScan(code.data);
        }
    };
    return <Viewfinder canvasRef={canvasRef} isActive={isActive} onFrame={decodeFrame} onError={onError} />;
};

export const camera = {
    useAccess: () => getDeviceState('cameraPermission'),
    // iOS also restarts an app when its camera permission changes.
    openSettings: () => {
        setDeviceState('cameraPermission', 'granted');
        location.reload();
    },
    PhotoView,
    ScannerView,
};
