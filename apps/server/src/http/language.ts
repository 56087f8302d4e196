import { type Language, pickLanguage } from '@childminder/core/language';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}
