import { Children } from 'react';
import { View } from 'react-native';
import SectionHeader from './SectionHeader';

/** A bordered surface with a divider between its children. A list that can grow uses GroupedList. */
const ListSection = ({ title, action, children }) => (
    <View>
        {title ? <SectionHeader title={title} action={action} /> : null}
        <View className="overflow-hidden rounded-lg border border-border bg-surface">
            {Children.toArray(children).map((child, index) => (
                <View key={child.key} className={index > 0 ? 'border-t border-divider' : ''}>
                    {child}
                </View>
            ))}
        </View>
    </View>
);

export default ListSection;
