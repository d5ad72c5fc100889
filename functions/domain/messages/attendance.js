const body = '{{locationName}} · {{shift, interval}}';

export default {
    en: { late: { title: 'Late: {{employeeName}}', body } },
    sr: { late: { title: 'Kasni: {{employeeName}}', body } },
    'sr-ME': { late: { title: 'Kasni: {{employeeName}}', body } },
    bg: { late: { title: 'Закъснява: {{employeeName}}', body } },
    ru: { late: { title: 'Опаздывает: {{employeeName}}', body } },
};
