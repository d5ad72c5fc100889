import { ScrollView } from 'react-native';

/** A scrolling column of sections or fields at a readable width. */
const ScrollContent = (scrollProps) => (
    <ScrollView
        contentContainerClassName="w-full max-w-[720px] grow gap-4 self-center p-4"
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...scrollProps}
    />
);

export default ScrollContent;
