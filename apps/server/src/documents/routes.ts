import multipart from '@fastify/multipart';
import type { Router } from '../platform/http/router';
import { getDocumentFile, listDocuments } from './read-documents';
import { readUpload } from './read-upload';
import { uploadDocument } from './upload-document';

export function registerDocumentRoutes(router: Router): void {
  router.addHandler('listDocuments', listDocuments);
  router.addHandler('getDocumentFile', getDocumentFile);
  router.addScope(async (scope) => {
    await scope.app.register(multipart);
    scope.addHandler('uploadDocument', async (context, _input, { request }) =>
      uploadDocument(context, await readUpload(request)),
    );
  });
}
