import { Image, View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import AppText from './AppText';

const getInitials = (name) =>
    name
        .trim()
        .split(/\s+/)
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

/** An `https` photo covers the initials once it has loaded. `isOptional` hides it where text needs the room. */
const InitialsAvatar = ({ name, photoUrl, isOptional = false }) =>
    useIsNarrow() && isOptional ? null : (
        <View aria-hidden className="h-9 w-9 items-center justify-center overflow-hidden rounded-full bg-accent-soft">
            <AppText variant="label" tone="accent" allowFontScaling={false}>
                {getInitials(name ?? '')}
            </AppText>
            {photoUrl?.startsWith('https://') ? (
                <Image source={{ uri: photoUrl }} className="absolute inset-0" />
            ) : null}
        </View>
    );

export default InitialsAvatar;
