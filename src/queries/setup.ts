import { getData } from '../api/responses';
import { useCachedQuery } from './resource';
import { useApi } from './session';
import { useStaffList } from './staff';
import { useTemplates } from './templates';

export const SETUP_STEPS = ['staff', 'patients', 'templates', 'visit'] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns which of a new agency's steps are done, or undefined until that is known. */
export function useSetupProgress(): Record<SetupStep, boolean> | undefined {
  const api = useApi();
  const { data: staff } = useStaffList();
  const { data: templates } = useTemplates();
  const params = { query: { limit: 1 } };
  const { data: hasVisit } = useCachedQuery({
    queryKey: ['visit', 'exists'],
    queryFn: async () =>
      (await getData(api.GET('/visits', { params }))).items.length > 0,
  });
  const { data: hasPatient } = useCachedQuery(
    {
      queryKey: ['patient', 'exists'],
      queryFn: async () =>
        (await getData(api.GET('/patients', { params }))).items.length > 0,
    },
    hasVisit === false,
  );
  if (!staff || !templates || hasPatient === undefined) {
    return undefined;
  }
  return {
    staff: staff.length > 1,
    patients: hasPatient,
    templates: templates.length > 0,
    visit: hasVisit === true,
  };
}
