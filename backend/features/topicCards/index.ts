export { topicCardsRouter } from './router';
