export { TopicCard } from './ui/TopicCard';
