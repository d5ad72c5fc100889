import { View } from 'react-native';
import AppLogo from '../../components/AppLogo';

/** Covers the app while it starts and while the app switcher can show it. */
const BrandCover = () => (
    <View role="img" aria-label="Smena" className="absolute inset-0 items-center justify-center bg-background">
        <AppLogo />
    </View>
);

export default BrandCover;
