import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppLogo from '../../components/AppLogo';
import AppText from '../../components/AppText';
import CenteredLayout from '../../components/CenteredLayout';
import InlineAlert from '../../components/InlineAlert';
import { getServices } from '../../context/appServices';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useIsOffline } from '../../stores/connection.store';
import { useOutboxStore } from '../../stores/outbox.store';
import { useSessionStore } from '../../stores/session.store';
import { signIn } from '../../stores/sessionLifecycle';
import { describeError } from '../../utils/feedback';
import LanguageSheet from '../settings/LanguageSheet';

const SignInScreen = () => {
    const { t, i18n } = useTranslation();
    const isOffline = useIsOffline();
    const endReason = useSessionStore((state) => state.endReason);
    const interruptedWork = useOutboxStore((state) => state.interruptedWork);
    const [attempt, setAttempt] = useState(null);
    const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

    const startSignIn = async (provider) => {
        setAttempt({ provider });
        await signIn(provider).then(
            () => setAttempt({}),
            (error) => setAttempt({ error }),
        );
    };
    return (
        <CenteredLayout>
            <View className="grow" />
            <View className="items-center gap-2 pb-6">
                <AppLogo />
                <AppText variant="display" role="heading" className="pt-2">
                    Smena
                </AppText>
                <AppText tone="secondary" className="text-center">
                    {t('access.tagline')}
                </AppText>
            </View>
            {isOffline ? <InlineAlert tone="warning" icon="wifi-off" message={t('access.signInOffline')} /> : null}
            {attempt?.error ? <InlineAlert message={describeError(attempt.error)} /> : null}
            {!attempt && endReason && endReason !== 'signedOut' ? (
                <>
                    <InlineAlert tone="warning" message={t(`access.endReasons.${endReason}`)} />
                    {interruptedWork ? (
                        <InlineAlert tone="info" message={t(`outbox.interrupted.${interruptedWork}`)} />
                    ) : null}
                </>
            ) : null}
            <View className="gap-3">
                {getServices().sso.providers.map((provider, index) => (
                    <ActionButton
                        key={provider}
                        requiresConnection
                        variant={index === 0 ? 'primary' : 'secondary'}
                        label={t(`access.providers.${provider}`)}
                        isDisabled={(attempt?.provider ?? provider) !== provider}
                        onPress={() => startSignIn(provider)}
                    />
                ))}
            </View>
            <AppText variant="secondary" className="text-center">
                {t('access.accountHint')}
            </AppText>
            <View className="grow" />
            <ActionButton
                variant="link"
                icon="globe"
                className="self-center"
                label={LANGUAGE_NAMES[i18n.language]}
                accessibilityLabel={`${t('access.language')}: ${LANGUAGE_NAMES[i18n.language]}`}
                onPress={() => setIsChoosingLanguage(true)}
            />
            {isChoosingLanguage ? <LanguageSheet onClose={() => setIsChoosingLanguage(false)} /> : null}
        </CenteredLayout>
    );
};

export default SignInScreen;
