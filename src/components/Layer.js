import { View } from 'react-native';

/** Fills its parent and keeps its children mounted while it is covered or hidden. */
const Layer = ({ isHidden = false, isCovered = false, children }) => (
    <View
        collapsable={false}
        aria-hidden={isHidden || isCovered}
        className={`absolute inset-0 ${isHidden ? 'pointer-events-none invisible' : ''}`}
    >
        {children}
    </View>
);

export default Layer;
