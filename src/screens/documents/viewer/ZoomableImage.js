import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** An image that fits its container, and zooms with a pinch or a double tap. */
const ZoomableImage = ({ uri, label, onError }) => {
    const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
    const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });
    const updateViewport = (requestedScale, changeX, changeY) => {
        'worklet';
        const scale = clamp(requestedScale, 1, MAX_SCALE);
        const overflow = (scale - 1) / 2;
        const { x, y } = viewport.get();
        viewport.set({
            scale,
            x: clamp(x + changeX, -width * overflow, width * overflow),
            y: clamp(y + changeY, -height * overflow, height * overflow),
        });
    };
    const pinch = usePinchGesture({
        onUpdate: (event) => {
            updateViewport(viewport.get().scale * event.scaleChange, 0, 0);
        },
    });
    const pan = usePanGesture({
        onUpdate: (event) => {
            updateViewport(viewport.get().scale, event.changeX, event.changeY);
        },
    });
    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        onActivate: () => {
            updateViewport(viewport.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0);
        },
    });
    const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
    const transformStyle = useAnimatedStyle(() => {
        const { scale, x, y } = viewport.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });
    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                className="flex-1 overflow-hidden"
                onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
            >
                <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
                    <Image
                        accessible
                        aria-label={label}
                        source={{ uri }}
                        resizeMode="contain"
                        onError={onError}
                        className="absolute inset-0"
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

export default ZoomableImage;
