export { homeRouter } from './router';
