const SHIFT = '{{interval, interval}} · {{locationName}}';

export default {
    en: {
        application: {
            requested: { title: '{{employeeName}} applied for an open shift', body: SHIFT },
            accepted: { title: 'The open shift is yours', body: SHIFT },
            rejected: { title: 'You did not get the open shift', body: SHIFT },
        },
        swap: {
            requested: { title: '{{fromEmployeeName}} asks to swap', body: SHIFT },
            approved: { title: 'Your swap is approved', body: SHIFT },
            rejected: { title: 'Your swap was rejected', body: SHIFT },
        },
    },
    sr: {
        application: {
            requested: { title: '{{employeeName}} se prijavljuje za otvorenu smenu', body: SHIFT },
            accepted: { title: 'Otvorena smena je vaša', body: SHIFT },
            rejected: { title: 'Niste dobili otvorenu smenu', body: SHIFT },
        },
        swap: {
            requested: { title: '{{fromEmployeeName}} traži zamenu smene', body: SHIFT },
            approved: { title: 'Vaša zamena je odobrena', body: SHIFT },
            rejected: { title: 'Vaša zamena je odbijena', body: SHIFT },
        },
    },
    'sr-ME': {
        application: {
            requested: { title: '{{employeeName}} se prijavljuje za otvorenu smjenu', body: SHIFT },
            accepted: { title: 'Otvorena smjena je vaša', body: SHIFT },
            rejected: { title: 'Nijeste dobili otvorenu smjenu', body: SHIFT },
        },
        swap: {
            requested: { title: '{{fromEmployeeName}} traži zamjenu smjene', body: SHIFT },
            approved: { title: 'Vaša zamjena je odobrena', body: SHIFT },
            rejected: { title: 'Vaša zamjena je odbijena', body: SHIFT },
        },
    },
    bg: {
        application: {
            requested: { title: '{{employeeName}} кандидатства за отворена смяна', body: SHIFT },
            accepted: { title: 'Отворената смяна е ваша', body: SHIFT },
            rejected: { title: 'Не получихте отворената смяна', body: SHIFT },
        },
        swap: {
            requested: { title: '{{fromEmployeeName}} иска размяна на смяна', body: SHIFT },
            approved: { title: 'Размяната ви е одобрена', body: SHIFT },
            rejected: { title: 'Размяната ви е отхвърлена', body: SHIFT },
        },
    },
    ru: {
        application: {
            requested: { title: '{{employeeName}} откликается на открытую смену', body: SHIFT },
            accepted: { title: 'Открытая смена назначена вам', body: SHIFT },
            rejected: { title: 'Ваш отклик на смену отклонён', body: SHIFT },
        },
        swap: {
            requested: { title: '{{fromEmployeeName}} просит об обмене сменами', body: SHIFT },
            approved: { title: 'Ваш обмен одобрен', body: SHIFT },
            rejected: { title: 'Ваш обмен отклонён', body: SHIFT },
        },
    },
};
