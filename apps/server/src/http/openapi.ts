import { recordSchemas } from '@childminder/core/records';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { App } from './app';
import { PROBLEM_MEDIA_TYPE, problemBody } from './problem';

const PROBLEM_RESPONSE = {
  description: 'A refusal or a fault.',
  content: { [PROBLEM_MEDIA_TYPE]: { schema: problemBody } },
};

const INTRODUCTION = [
  'POST /auth/start mails a code, and POST /auth/verify trades it for the bearer token.',
  'All records go up and come down through POST /sync; each kind has its schema here, as `record.KIND`.',
  "A receipt's file is uploaded under the id of its record, and a chat image under an id of its own.",
  'The caller makes all ids. Amounts are integer cents, and days are YYYY-MM-DD in Amsterdam time.',
].join(' ');

/** `/sync` also passes on kinds that it does not know, so its own schema cannot list them. */
function describeRecords(): Record<string, object> {
  return Object.fromEntries(
    Object.entries(recordSchemas).map(([kind, schema]) => [
      `record.${kind}`,
      z.toJSONSchema(schema, { io: 'input' }),
    ]),
  );
}

/** Describes the routes that are added after it, with who may call each in `x-access`. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Childminder Admin', version: '1', description: INTRODUCTION },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        schemas: describeRecords(),
      },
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
