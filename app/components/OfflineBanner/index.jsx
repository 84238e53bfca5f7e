export { QueueBanner as OfflineBanner } from '../QueueBanner';
