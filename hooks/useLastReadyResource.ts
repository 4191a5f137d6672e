import { useState } from 'react';

import type { Resource } from '@/types/resource';

/** Keeps the last ready value of resource, so that a failed reload does not unmount a form. */
export function useLastReadyResource<Data>(resource: Resource<Data>): Resource<Data> {
  const [lastResource, setLastResource] = useState(resource);
  const currentResource =
    resource.status === 'error' && lastResource.status === 'ready' ? lastResource : resource;

  if (currentResource !== lastResource) {
    setLastResource(currentResource);
  }
  return currentResource;
}
