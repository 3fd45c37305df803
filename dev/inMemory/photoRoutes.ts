import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import type { Photo, VisitRecord } from '../../src/api/schema.generated';
import { createError, getResource } from './resources';
import type { Store } from './store';

/** The bytes are stored undecoded, so every photo reports these dimensions. */
const NOMINAL_DIMENSIONS = { width: 900, height: 1200 };

export function createPhotoRoutes({ records, images }: Store): Hono {
  function findPhoto(id: string): { record: VisitRecord; photo: Photo } {
    for (const record of records.values()) {
      const photo = record.photos.find(candidate => candidate.id === id);
      if (photo) {
        return { record, photo };
      }
    }
    throw createError(404, 'not_found');
  }

  return new Hono()
    .post('/records/:id/photos', async context => {
      const record = getResource(records, context.req.param('id'));
      const {
        image,
        id = randomUUID(),
        caption = '',
        takenAt = new Date().toISOString(),
      } = await context.req.parseBody<{
        image: File;
        id: string;
        caption: string;
        takenAt: string;
      }>();
      const photo = {
        id,
        recordId: record.id,
        blobUrl: `/photos/${id}`,
        caption,
        takenAt,
        ...NOMINAL_DIMENSIONS,
      };
      images.set(id, image);
      record.photos.push(photo);
      return context.json(photo, 201);
    })
    .get(
      '/photos/:id',
      context => new Response(getResource(images, context.req.param('id'))),
    )
    .put('/photos/:id', async context =>
      context.json(
        Object.assign(
          findPhoto(context.req.param('id')).photo,
          await context.req.json(),
        ),
      ),
    )
    .delete('/photos/:id', context => {
      const { record, photo } = findPhoto(context.req.param('id'));
      record.photos = record.photos.filter(candidate => candidate !== photo);
      return context.body(null, 204);
    });
}
