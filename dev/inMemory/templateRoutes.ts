import { Hono } from 'hono';
import type { TemplateInput } from '../../src/api/schema.generated';
import { getResource, insertResource, updateResource } from './resources';
import type { Store } from './store';

export function createTemplateRoutes({ templates, profile }: Store): Hono {
  return new Hono()
    .get('/templates', context =>
      context.json({ items: [...templates.values()] }),
    )
    .post('/templates', async context => {
      const input = await context.req.json<TemplateInput>();
      return context.json(
        insertResource(templates, {
          agencyId: profile.agencyId,
          category: '',
          ...input,
        }),
        201,
      );
    })
    .put('/templates/:id', async context =>
      context.json(
        updateResource(
          getResource(templates, context.req.param('id')),
          await context.req.json(),
        ),
      ),
    )
    .delete('/templates/:id', context => {
      templates.delete(context.req.param('id'));
      return context.body(null, 204);
    });
}
