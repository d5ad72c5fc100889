export default {
    en: {
        published: { title: 'Your schedule is published', body: '{{locationName}}, week of {{weekStart, date}}' },
        changed: { title: 'Your shifts have changed', body: '{{locationName}}, week of {{weekStart, date}}' },
        publishedByManager: {
            title: '{{managerName}} published a schedule',
            body: '{{locationName}}, week of {{weekStart, date}}',
        },
        changedByManager: {
            title: '{{managerName}} changed a published schedule',
            body: '{{locationName}}, week of {{weekStart, date}}',
        },
    },
    sr: {
        published: { title: 'Vaš raspored je objavljen', body: '{{locationName}}, nedelja od {{weekStart, date}}' },
        changed: { title: 'Vaše smene su izmenjene', body: '{{locationName}}, nedelja od {{weekStart, date}}' },
        publishedByManager: {
            title: 'Raspored je objavljen ({{managerName}})',
            body: '{{locationName}}, nedelja od {{weekStart, date}}',
        },
        changedByManager: {
            title: 'Objavljeni raspored je izmenjen ({{managerName}})',
            body: '{{locationName}}, nedelja od {{weekStart, date}}',
        },
    },
    'sr-ME': {
        published: { title: 'Vaš raspored je objavljen', body: '{{locationName}}, sedmica od {{weekStart, date}}' },
        changed: { title: 'Vaše smjene su izmijenjene', body: '{{locationName}}, sedmica od {{weekStart, date}}' },
        publishedByManager: {
            title: 'Raspored je objavljen ({{managerName}})',
            body: '{{locationName}}, sedmica od {{weekStart, date}}',
        },
        changedByManager: {
            title: 'Objavljeni raspored je izmijenjen ({{managerName}})',
            body: '{{locationName}}, sedmica od {{weekStart, date}}',
        },
    },
    bg: {
        published: { title: 'Графикът ви е публикуван', body: '{{locationName}}, седмицата от {{weekStart, date}}' },
        changed: { title: 'Смените ви са променени', body: '{{locationName}}, седмицата от {{weekStart, date}}' },
        publishedByManager: {
            title: '{{managerName}} публикува график',
            body: '{{locationName}}, седмицата от {{weekStart, date}}',
        },
        changedByManager: {
            title: '{{managerName}} промени публикуван график',
            body: '{{locationName}}, седмицата от {{weekStart, date}}',
        },
    },
    ru: {
        published: { title: 'Ваш график опубликован', body: '{{locationName}}, неделя с {{weekStart, date}}' },
        changed: { title: 'Ваши смены изменились', body: '{{locationName}}, неделя с {{weekStart, date}}' },
        publishedByManager: {
            title: 'График опубликован ({{managerName}})',
            body: '{{locationName}}, неделя с {{weekStart, date}}',
        },
        changedByManager: {
            title: 'Опубликованный график изменён ({{managerName}})',
            body: '{{locationName}}, неделя с {{weekStart, date}}',
        },
    },
};
