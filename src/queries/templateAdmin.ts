import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import { getData } from '../api/responses';
import type { Template, TemplateInput } from '../api/schema.generated';
import { listMissingStarterTemplates } from '../domain/starterTemplates';
import { upsertById } from '../sync/outbox/overlay';
import { useIdempotentWrite } from './resource';
import { useAccount } from './session';

interface TemplateSave {
  /** The stored version to replace. Without it, a template is created. */
  base?: Pick<Template, 'id' | 'version'>;
  input: TemplateInput;
}

export function useSaveTemplate(): UseMutationResult<
  Template,
  Error,
  TemplateSave
> {
  const { api, cache, queries } = useAccount();
  const sendWrite = useIdempotentWrite();
  return useMutation({
    mutationFn: ({ base, input }) =>
      sendWrite({ base, input }, header =>
        getData(
          base
            ? api.PUT('/templates/{id}', {
                params: { header, path: { id: base.id } },
                body: { ...input, version: base.version },
              })
            : api.POST('/templates', { params: { header }, body: input }),
        ),
      ),
    onSuccess: template =>
      cache.updateData(queries.templates, list => upsertById(list, template)),
  });
}

/** A template that another device has already deleted counts as deleted. */
export function useDeleteTemplate(): UseMutationResult<void, Error, string> {
  const { api, cache, queries } = useAccount();
  return useMutation({
    async mutationFn(id) {
      try {
        await api.DELETE('/templates/{id}', { params: { path: { id } } });
      } catch (error) {
        if (!(error instanceof ApiError && error.body.code === 'not_found')) {
          throw error;
        }
      }
      cache.updateData(queries.templates, list =>
        list.filter(template => template.id !== id),
      );
    },
  });
}

/** Adds the starter templates that the server lacks, so repeating it after a failure adds none twice. */
export function useAddStarterTemplates(): UseMutationResult<void, Error, void> {
  const { cache, queries } = useAccount();
  const { mutateAsync: saveTemplate } = useSaveTemplate();
  return useMutation({
    async mutationFn() {
      const templates = await queries.templates.queryFn();
      cache.queryClient.setQueryData(queries.templates.queryKey, templates);
      for (const input of listMissingStarterTemplates(templates)) {
        await saveTemplate({ input });
      }
    },
  });
}
