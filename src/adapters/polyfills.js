// Hermes lacks secure random values, plural rules, and the time zone offsets that @date-fns/tz reads from Intl.
import 'react-native-get-random-values';
import '@formatjs/intl-getcanonicallocales/polyfill';
import '@formatjs/intl-locale/polyfill';
import 'intl-pluralrules';
import '@formatjs/intl-datetimeformat/polyfill-force';
import '@formatjs/intl-datetimeformat/locale-data/en';
import '@formatjs/intl-datetimeformat/add-all-tz';
