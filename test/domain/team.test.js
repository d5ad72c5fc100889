import fc from 'fast-check';
import { toDialString } from '../../functions/domain/phoneNumber.js';
import { createSearch } from '../../functions/domain/search.js';

const NAMES = [
    'Đorđe Marković',
    'Георги Иванов',
    'Немања Ћирић',
    'Теодора Щерева',
    'Дмитрий Орлов',
    'Śekloća Źagar',
    'Юлия Фёдорова',
    'Цветан Жеков',
    'Мария Янева',
    'Димитър Петков',
    'Татьяна Щукина',
];
const searchNames = createSearch(NAMES, (name) => name);

test.each([
    ...['djordje', 'dorde', 'ђорђе', ' MARKOVIC Đ', 'Marković,\u00a0Đorđe', 'markovic\u0301'].map((query) => [
        query,
        'Đorđe Marković',
    ]),
    ['ivanov', 'Георги Иванов'],
    ['ciric nemanja', 'Немања Ћирић'],
    ['shtereva', 'Теодора Щерева'],
    ['dmitry', 'Дмитрий Орлов'],
    ['zagar sekloca', 'Śekloća Źagar'],
    ['yulia fedorova', 'Юлия Фёдорова'],
    ['tsvetan zhekov', 'Цветан Жеков'],
    ['maria', 'Мария Янева'],
    ['marija', 'Мария Янева'],
    ['dimitar', 'Димитър Петков'],
    ['tatiana shchukina', 'Татьяна Щукина'],
])('a search for %j finds %s only', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
});

test('a name stays listed at every keystroke, in any case and word order', () => {
    fc.assert(
        fc.property(fc.constantFrom(...NAMES), fc.nat(20), fc.boolean(), (name, length, isReversed) => {
            const text = isReversed ? name.split(' ').reverse().join(' ').toUpperCase() : name;
            expect(searchNames(text.slice(0, length))).toContain(name);
        }),
    );
});

test('pattern syntax in a query is plain text', () => {
    expect(searchNames('(.*')).toEqual([]);
});

test.each([
    ['+381 64 555-01-23', '+381645550123'],
    ['064/555.01.23', '0645550123'],
    ['+381 (0)64 555 0123', '+381645550123'],
    ['(+359) 88\u00a0555\u20110123', '+359885550123'],
    ['8 (916) 555-01-23 доб. 12', '89165550123'],
    ['tel: 064 555 0123, 011 555 000', '0645550123'],
    ['\u202a+381 64 555 0123\u202c', '+381645550123'],
    ['n/a', null],
    [null, null],
])('the phone number %j is dialled as %j', (text, expected) => {
    expect(toDialString(text)).toBe(expected);
});
