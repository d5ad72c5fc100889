import { useRef, useState } from 'react';
import { View } from 'react-native';
import { getServices } from '../../context/appServices';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { describeError } from '../../utils/feedback';
import AppText from '../AppText';
import InlineAlert from '../InlineAlert';
import Spinner from '../Spinner';
import CameraOverlay from './CameraOverlay';

/** The camera reports a code in every frame, so one that was refused is ignored for this long. */
const RESCAN_DELAY_MS = 4000;

/** Scans while mounted. If `onScan(text)` rejects, the reason is shown and scanning continues. */
const CodeScanner = ({ title, hint, format, fallback, onScan, onClose }) => {
    const { ScannerView } = getServices().camera;
    const [error, setError] = useState(null);
    const lastScanRef = useRef(null);
    const [submitCode, isSubmitting] = useAsyncAction(async (text) => {
        setError(null);
        try {
            await onScan(text);
        } catch (scanError) {
            setError(scanError);
        }
        lastScanRef.current = { text, ignoredUntil: Date.now() + RESCAN_DELAY_MS };
    });
    const handleScan = (text) => {
        if (text !== lastScanRef.current?.text || Date.now() > lastScanRef.current.ignoredUntil) {
            submitCode(text);
        }
    };
    return (
        <CameraOverlay
            title={title}
            fallback={{ onPress: onClose, ...fallback }}
            onClose={onClose}
            renderView={(viewProps) => <ScannerView format={format} onScan={handleScan} {...viewProps} />}
            footer={
                <>
                    {error ? <InlineAlert message={describeError(error)} /> : null}
                    <View className="min-h-11 justify-center">
                        {isSubmitting ? (
                            <Spinner />
                        ) : (
                            <AppText tone="secondary" className="text-center">
                                {hint}
                            </AppText>
                        )}
                    </View>
                </>
            }
        />
    );
};

export default CodeScanner;
