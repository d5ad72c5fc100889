// Sample document templates. They are illustrations, not legal texts.
export const TEMPLATES = {
    'employment-confirmation': {
        name: 'Confirmation of employment',
        locale: 'en',
        fields: ['fullName', 'role', 'unitName', 'startDate', 'purpose'],
        body: [
            'This is to confirm that {{fullName}} has been employed by Zrno since {{startDate}} and currently works as {{role}} at {{unitName}}.',
            'The employment is in force on the date of this letter, and no notice has been given by either party.',
            'This confirmation is issued at the employee’s request for the purpose of {{purpose}} and may not be used for any other purpose.',
        ].join('\n\n'),
    },
    'contract-annex': {
        name: 'Aneks ugovora o radu',
        locale: 'sr',
        fields: ['fullName', 'role', 'Datum primene', 'Osnovna zarada'],
        body: [
            'Poslodavac Zrno i {{fullName}}, na radnom mestu {{role}}, zaključuju ovaj aneks ugovora o radu.',
            'Član 1.\nOsnovna zarada iznosi {{Osnovna zarada}} mesečno i primenjuje se od {{Datum primene}}',
            'Član 2.\nOstale odredbe ugovora o radu ostaju nepromenjene.',
            'Član 3.\nAneks je sačinjen u dva istovetna primerka, po jedan za svaku stranu.',
        ].join('\n\n'),
    },
    'safety-briefing': {
        name: 'Служебна бележка за инструктаж',
        locale: 'bg',
        fields: ['fullName', 'role', 'unitName', 'Тема'],
        body: 'С настоящата се удостоверява, че {{fullName}}, на длъжност {{role}} в обект {{unitName}}, премина инструктаж по безопасност и здраве при работа на тема „{{Тема}}“.',
    },
    'uniform-receipt': { name: 'Uniform receipt', fields: ['fullName', 'items', 'size'] },
};
