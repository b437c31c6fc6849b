import { seedInstallAge } from '@/dev/billing/seedInstallAge';

import { createFakeServices } from '../fakes/createFakeServices';
import { storeIdea } from './storedIdeas';

/** Creates a phone whose trial has expired, with the stored ideas "Idea 1" to "Idea `ideaCount`". */
export async function createFreeTierServices(ideaCount = 0) {
  const services = createFakeServices();
  await seedInstallAge(services.keyValueStore, 8);
  for (let index = 1; index <= ideaCount; index++) storeIdea(services, { name: `Idea ${index}` });
  return services;
}
