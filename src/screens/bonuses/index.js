import BonusesScreen from './BonusesScreen';
import BonusesTab from './BonusesTab';
import BonusFormScreen from './BonusFormScreen';

export default {
    screens: { Bonuses: BonusesScreen, BonusForm: BonusFormScreen },
    shortcuts: [{ key: 'bonuses', order: 60, icon: 'gift', labelKey: 'bonuses.title', route: 'Bonuses' }],
    profileTabs: [{ key: 'bonuses', order: 60, labelKey: 'bonuses.title', Component: BonusesTab }],
    profileActions: [{ key: 'bonus', order: 60, icon: 'gift', labelKey: 'bonuses.form.title', route: 'BonusForm' }],
    targets: [{ key: 'bonus', order: 60, getRoute: (bonusId) => ['Bonuses', { bonusId }] }],
};
