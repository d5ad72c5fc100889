import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import SectionHeader from './SectionHeader';

const getRecordId = (item) => item.id;

/**
 * A virtualised list of bordered sections; those without data are left out. Other props, such as `onEndReached`
 * and `onRefresh`, go to the FlatList.
 *
 * @param {{sections: {key: string, title?: string, action?: object, data: *[]}[], renderItem: (item: *, section: object) => React.ReactNode}} props
 */
const GroupedList = ({
    sections,
    renderItem,
    getItemKey = getRecordId,
    header,
    footer,
    emptyState,
    isPadded = true,
    ...listProps
}) => {
    const rows = useMemo(
        () => sections.flatMap((section) => section.data.map((item, itemIndex) => ({ section, item, itemIndex }))),
        [sections],
    );
    const renderRow = ({ item: { section, item, itemIndex }, index }) => {
        const topClasses = itemIndex === 0 ? 'rounded-t-lg' : 'border-t-divider';
        const bottomClasses = itemIndex === section.data.length - 1 ? 'rounded-b-lg border-b' : '';
        return (
            <View className={itemIndex === 0 && index > 0 ? 'pt-4' : ''}>
                {itemIndex === 0 && section.title ? (
                    <SectionHeader title={section.title} action={section.action} />
                ) : null}
                <View
                    className={`overflow-hidden border-x border-t border-border bg-surface ${topClasses} ${bottomClasses}`}
                >
                    {renderItem(item, section)}
                </View>
            </View>
        );
    };
    return (
        <FlatList
            data={rows}
            keyExtractor={({ section, item }) => `${section.key}/${getItemKey(item)}`}
            renderItem={renderRow}
            ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : null}
            ListFooterComponent={footer ? <View className="gap-4 pt-4">{footer}</View> : null}
            ListEmptyComponent={emptyState}
            contentContainerClassName={`w-full max-w-[720px] grow self-center ${isPadded ? 'p-4' : ''}`}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            initialNumToRender={16}
            windowSize={5}
            {...listProps}
        />
    );
};

export default GroupedList;
