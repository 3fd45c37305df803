import type { Template } from '../api/schema.generated';
import { useCachedQuery, type Resource } from './resource';
import { useAccount } from './session';

export function useTemplates(): Resource<Template[]> {
  return useCachedQuery(useAccount().queries.templates);
}
