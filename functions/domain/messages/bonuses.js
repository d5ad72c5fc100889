const MONEY = '{{amount, amount}} {{currency}}';

export default {
    en: {
        requested: { title: 'Bonus requested for {{employeeName}}', body: MONEY },
        approved: { title: 'Your bonus is approved', body: MONEY },
    },
    sr: {
        requested: { title: 'Zahtev za bonus: {{employeeName}}', body: MONEY },
        approved: { title: 'Vaš bonus je odobren', body: MONEY },
    },
    'sr-ME': {
        requested: { title: 'Zahtjev za bonus: {{employeeName}}', body: MONEY },
        approved: { title: 'Vaš bonus je odobren', body: MONEY },
    },
    bg: {
        requested: { title: 'Заявка за бонус: {{employeeName}}', body: MONEY },
        approved: { title: 'Бонусът ви е одобрен', body: MONEY },
    },
    ru: {
        requested: { title: 'Заявка на премию: {{employeeName}}', body: MONEY },
        approved: { title: 'Ваша премия одобрена', body: MONEY },
    },
};
