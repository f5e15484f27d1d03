export { SocialPostCard } from './SocialPostCard';
export { TurnedAway } from './TurnedAway';
