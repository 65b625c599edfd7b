import de from './de.json';
import en from './en';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import ja from './ja.json';
import zh from './zh.json';

/** For the server and the build. The app loads one language at a time, in `lib/i18n`. */
export const ALL_TEXTS = { en, es, hi, de, zh, fr, ja };
