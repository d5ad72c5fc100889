import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import FieldFrame from '../../components/FieldFrame';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListItem from '../../components/ListItem';
import ListSection from '../../components/ListSection';
import ScreenLayout from '../../components/ScreenLayout';
import ScrollContent from '../../components/ScrollContent';
import SegmentedControl from '../../components/SegmentedControl';
import { useManager } from '../../hooks/useOrganization';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { requestConfirmation } from '../../stores/overlay.store';
import { endSession } from '../../stores/session.store';
import { changeSetting, THEMES, useSettingsStore } from '../../stores/settings.store';
import { showErrorToast } from '../../utils/feedback';
import LanguageSheet from './LanguageSheet';
import SecuritySection from './SecuritySection';

const SettingsScreen = () => {
    const { t } = useTranslation();
    const manager = useManager();
    const { locale, theme } = useSettingsStore();
    const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

    const confirmSignOut = async () => {
        const isConfirmed = await requestConfirmation({
            title: t('access.signOutTitle'),
            message: t('access.signOutMessage'),
            confirmLabel: t('access.signOut'),
            isDestructive: true,
        });
        if (isConfirmed) {
            endSession('signedOut');
        }
    };
    return (
        <ScreenLayout title={t('access.settings')}>
            <ScrollContent>
                {manager ? (
                    <ListSection>
                        <ListItem
                            leading={<InitialsAvatar isOptional name={manager.employeeName} />}
                            title={manager.employeeName}
                            subtitle={manager.loginEmail}
                        />
                    </ListSection>
                ) : null}
                <FieldFrame label={t('access.theme')}>
                    <SegmentedControl
                        label={t('access.theme')}
                        options={THEMES.map((value) => ({ value, label: t(`access.themes.${value}`) }))}
                        value={theme}
                        onChange={(value) => changeSetting('theme', value).catch(showErrorToast)}
                    />
                </FieldFrame>
                <ListSection>
                    <ListItem
                        icon="globe"
                        title={t('access.language')}
                        trailing={<AppText tone="secondary">{LANGUAGE_NAMES[locale]}</AppText>}
                        onPress={() => setIsChoosingLanguage(true)}
                    />
                </ListSection>
                <SecuritySection />
                <ListSection>
                    <ListItem
                        icon="log-out"
                        tone="danger"
                        title={t('access.signOut')}
                        hasChevron={false}
                        onPress={confirmSignOut}
                    />
                </ListSection>
            </ScrollContent>
            {isChoosingLanguage ? <LanguageSheet onClose={() => setIsChoosingLanguage(false)} /> : null}
        </ScreenLayout>
    );
};

export default SettingsScreen;
