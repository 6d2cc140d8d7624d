import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

export function configureJson(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract and the API tests validate each one, so none is parsed here.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));

  // Many HTTP clients send this content type on a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') done(null, undefined);
      else void parseJson(request, text, done);
    },
  );
}
