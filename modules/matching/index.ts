export { MatchScreen } from './ui/MatchScreen';
