import { z } from 'zod';
import type { ApiSchema, SchemaName } from './apiTypes';
import { JSON_SCHEMAS } from './generated/jsonSchemas';

const schemaCache = new Map<SchemaName, z.ZodType>();

/** Returns the zod schema of the OpenAPI component `name`, converting it on first use. */
export function getApiSchema<Name extends SchemaName>(
  name: Name,
): z.ZodType<ApiSchema<Name>> {
  let schema = schemaCache.get(name);
  if (!schema) {
    schema = z.fromJSONSchema({
      $ref: `#/components/schemas/${name}`,
      components: { schemas: JSON_SCHEMAS },
    });
    schemaCache.set(name, schema);
  }
  return schema as z.ZodType<ApiSchema<Name>>;
}
