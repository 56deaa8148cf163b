// First, so that it takes the system's formatter before that is replaced.
import './systemDates';
// Hermes lacks the time zone offsets that periods need, and may lack plural rules.
import '@formatjs/intl-getcanonicallocales/polyfill';
import '@formatjs/intl-locale/polyfill';
import '@formatjs/intl-pluralrules/polyfill';
import '@formatjs/intl-pluralrules/locale-data/en';
// Forced, since the library's own check does not look at offsets.
import '@formatjs/intl-datetimeformat/polyfill-force';
import '@formatjs/intl-datetimeformat/locale-data/en';
import '@formatjs/intl-datetimeformat/add-all-tz';
