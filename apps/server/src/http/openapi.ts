import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { App } from './app';
import { PROBLEM_MEDIA_TYPE, problemBody } from './problem';

const PROBLEM_RESPONSE = {
  description: 'A refusal or a fault.',
  content: { [PROBLEM_MEDIA_TYPE]: { schema: problemBody } },
};

/** Describes the routes that are added after it, with who may call each in `x-access`. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Childminder Admin', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (described) => {
      const access = described.route.config?.access;
      if (!access) return { url: described.url, schema: { hide: true } };
      const schema = {
        ...described.schema,
        security: access === 'public' ? [] : [{ bearer: [] }],
        'x-access': access,
        response: { ...Object(described.schema?.response), default: PROBLEM_RESPONSE },
      };
      return jsonSchemaTransform({ ...described, schema });
    },
    transformObject: jsonSchemaTransformObject,
  });
}

export function openApiRoute(app: App): void {
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document.' } },
    async () => app.swagger(),
  );
}
