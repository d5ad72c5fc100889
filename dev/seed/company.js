// Zrno, a fictional chain of bakery cafés.
import { readFileSync } from 'node:fs';

export const UNITS = [
    { id: 'zrno', name: 'Zrno' },
    { id: 'cafes', name: 'Zrno Cafés', parentId: 'zrno' },
    { id: 'catering', name: 'Zrno Catering', parentId: 'zrno' },
    { id: 'serbia', name: 'Srbija', parentId: 'cafes' },
    { id: 'belgrade', name: 'Beograd', parentId: 'serbia' },
    { id: 'montenegro', name: 'Crna Gora', parentId: 'cafes' },
    { id: 'bulgaria', name: 'България', parentId: 'cafes' },
];

const SERBIA = { timezone: 'Europe/Belgrade', phonePrefix: '+381 64' };
const MONTENEGRO = { timezone: 'Europe/Podgorica', phonePrefix: '+382 67' };
const BULGARIA = { timezone: 'Europe/Sofia', phonePrefix: '+359 88' };

/** Each site is a unit with one location. `staffNames` is in the order of STAFF_PROFILES. */
export const SITES = [
    {
        id: 'dorcol',
        parentId: 'belgrade',
        name: 'Dorćol',
        address: 'Cara Dušana 41, Beograd',
        lat: 44.8225,
        lng: 20.4622,
        ...SERBIA,
        staffNames:
            'Ana Jović, Luka Petrović, Mila Simić, Vuk Ristić, Iva Kostić, Tea Lukić, Đorđe Marković, Sara Vuković, Ivan Todorov, Nina Babić',
    },
    {
        id: 'vracar',
        parentId: 'belgrade',
        name: 'Vračar',
        address: 'Njegoševa 52, Beograd',
        lat: 44.8021,
        lng: 20.4738,
        ...SERBIA,
        staffNames:
            'Милица Павловић, Stefan Đukić, Jovana Stanković, Немања Ћирић, Teodora Živković, Filip Lazić, Dragan Šarić, Катарина Митић, Uroš Čolić, Анна Кузнецова',
    },
    {
        id: 'novi-sad',
        parentId: 'serbia',
        name: 'Novi Sad',
        address: 'Zmaj Jovina 18, Novi Sad',
        lat: 45.2559,
        lng: 19.8476,
        ...SERBIA,
        staffNames:
            'Dunja Kovač, Aleksa Popov, Lena Horvat, Bojan Vasić, Isidora Grujić, Дмитрий Орлов, Nenad Savić, Maja Tot, Zoran Jakšić, Tamara Bošnjak',
    },
    {
        id: 'podgorica',
        parentId: 'montenegro',
        name: 'Podgorica',
        address: 'Bokeška 12, Podgorica',
        lat: 42.4425,
        lng: 19.2622,
        ...MONTENEGRO,
        staffNames:
            'Anđela Vujović, Balša Radović, Ksenija Đurović, Petar Bulatović, Milena Šćepanović, Danilo Perović, Miloš Knežević, Itana Raičević, Blažo Mićunović, Sanja Pejović',
    },
    {
        id: 'sofia',
        parentId: 'bulgaria',
        name: 'София',
        address: 'бул. Витоша 64, София',
        lat: 42.6896,
        lng: 23.3191,
        ...BULGARIA,
        staffNames:
            'Мария Георгиева, Георги Иванов, Елена Димитрова, Николай Стоянов, Ралица Колева, Борис Ангелов, Стоян Христов, Десислава Янева, Цветан Жеков, Йоана Пенчева',
    },
    {
        id: 'plovdiv',
        parentId: 'bulgaria',
        name: 'Пловдив',
        address: 'ул. Райко Даскалов 21, Пловдив',
        lat: 42.1497,
        lng: 24.7472,
        ...BULGARIA,
        staffNames:
            'Виктория Маринова, Димитър Петков, Гергана Илиева, Калоян Василев, Надежда Русева, Мартин Добрев, Пламен Атанасов, Силвия Костова, Красимир Начев, Теодора Щерева',
    },
];

export const STAFF_PROFILES = [
    { roles: ['Barista'] },
    { roles: ['Barista'] },
    { roles: ['Barista'] },
    { roles: ['Barista'] },
    { roles: ['Barista'] },
    { roles: ['Barista'], weeklyHours: 24, unavailableWeekdays: [2, 4] },
    { roles: ['Cook'] },
    { roles: ['Cook', 'Barista'] },
    { roles: ['Baker'] },
    { roles: ['Baker', 'Cook'], weeklyHours: 32 },
];

/** Together these cover every hour of the day. `headcounts` runs from Monday to Sunday. */
export const SHIFT_PATTERNS = [
    {
        role: 'Barista',
        startTime: '06:00',
        endTime: '14:00',
        headcounts: [2, 2, 2, 2, 2, 2, 1],
        staffIndexes: [0, 1, 4],
    },
    { role: 'Cook', startTime: '08:00', endTime: '16:00', headcounts: [1, 1, 1, 1, 1, 1, 1], staffIndexes: [6, 7] },
    {
        role: 'Barista',
        startTime: '14:00',
        endTime: '22:00',
        headcounts: [1, 1, 1, 2, 2, 2, 1],
        staffIndexes: [2, 3, 5],
    },
    { role: 'Baker', startTime: '22:00', endTime: '06:00', headcounts: [1, 1, 1, 1, 1, 1, 1], staffIndexes: [8, 9] },
];

/** The shipped policy of each country, by unit id. */
export const POLICIES = Object.fromEntries(
    ['serbia', 'montenegro', 'bulgaria'].map((unitId) => [
        unitId,
        JSON.parse(readFileSync(`operator/policies/${unitId}.json`, 'utf8')),
    ]),
);
