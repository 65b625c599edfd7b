export { historyRouter } from './router';
