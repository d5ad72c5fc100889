const body = '{{locationName}} · {{shift, interval}}';

export default {
    en: {
        late: { title: 'Late: {{employeeName}}', body },
        deactivated: {
            title: '{{employeeName}} has left the company',
            body: 'Published shifts still need someone else',
        },
    },
    sr: {
        late: { title: 'Kasni: {{employeeName}}', body },
        deactivated: {
            title: '{{employeeName}} više ne radi u kompaniji',
            body: 'Objavljene smene treba dodeliti drugima',
        },
    },
    'sr-ME': {
        late: { title: 'Kasni: {{employeeName}}', body },
        deactivated: {
            title: '{{employeeName}} više ne radi u kompaniji',
            body: 'Objavljene smjene treba dodijeliti drugima',
        },
    },
    bg: {
        late: { title: 'Закъснява: {{employeeName}}', body },
        deactivated: {
            title: '{{employeeName}} вече не работи тук',
            body: 'Публикуваните смени трябва да се преразпределят',
        },
    },
    ru: {
        late: { title: 'Опаздывает: {{employeeName}}', body },
        deactivated: { title: '{{employeeName}} больше не работает', body: 'Опубликованные смены нужно переназначить' },
    },
};
