export { de } from './texts.de';
export { en } from './texts.en';
