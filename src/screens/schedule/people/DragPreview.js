import { getFullName } from '@smena/functions/domain/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import StatusLabel from '../../../components/StatusLabel';
import ConflictLabels from '../ConflictLabels';

const PREVIEW_WIDTH = 200;
const POINTER_CLEARANCE = 32;

const styles = StyleSheet.create({
    anchor: { position: 'absolute', top: 0, left: 0, width: PREVIEW_WIDTH, pointerEvents: 'none' },
});

/** Follows a drag above the finger, and says whether the person fits the slot under it. */
const DragPreview = ({ drag }) => {
    const { t } = useTranslation();
    const { employee, target, board } = useStore(drag.store);
    const { pointer } = drag;
    const { left = 0, top = 0, width = 0 } = board ?? {};
    const position = useAnimatedStyle(() => ({
        transform: [
            { translateX: Math.max(0, Math.min(pointer.get().x - left - PREVIEW_WIDTH / 2, width - PREVIEW_WIDTH)) },
            { translateY: pointer.get().y - top - POINTER_CLEARANCE },
        ],
    }));
    return (
        <Animated.View style={[styles.anchor, position]}>
            {employee && board ? (
                <View
                    role="status"
                    className="absolute bottom-0 w-full rounded-md border border-accent bg-surface px-3 py-2"
                >
                    <AppText variant="strong" numberOfLines={1}>
                        {getFullName(employee)}
                    </AppText>
                    {target?.fit === 'available' ? (
                        <StatusLabel tone="success" label={t('schedule.fit.available')} />
                    ) : null}
                    <ConflictLabels conflicts={target?.conflicts ?? []} />
                </View>
            ) : null}
        </Animated.View>
    );
};

export default DragPreview;
