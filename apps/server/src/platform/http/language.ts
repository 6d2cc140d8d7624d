import type { Language } from '@ponleu/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'km']) === 'km' ? 'km' : 'en';
}
