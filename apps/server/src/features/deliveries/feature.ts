import type { Feature } from '../../platform/feature';
import { deliveryJob } from './deliver';

export const deliveriesFeature: Feature = (services) => ({ jobs: [deliveryJob(services)] });
