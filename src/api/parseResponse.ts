import type { ApiResponse } from './apiClient';
import {
  ApiInvalidResponseError,
  ApiRefusalError,
  ApiUnreachableError,
  refusalSchema,
} from './apiErrors';
import { getApiSchema } from './apiSchemas';
import type { SchemaName } from './apiTypes';

/** The statuses with which a reverse proxy reports that the server is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Returns the validated body of a successful response, and throws for any other response. */
export function parseResponse(
  response: ApiResponse,
  schemaName: SchemaName | null,
): unknown {
  if (response.status >= 300) {
    throw createResponseError(response);
  }
  if (schemaName === null) {
    if (response.status !== 204) {
      throw new ApiInvalidResponseError(
        `Expected status 204, received ${response.status}`,
      );
    }
    return undefined;
  }
  const result = getApiSchema(schemaName).safeParse(response.body);
  if (!result.success) {
    throw new ApiInvalidResponseError(
      `Response body does not match schema ${schemaName}: ${result.error.message}`,
    );
  }
  return result.data;
}

function createResponseError({ status, body }: ApiResponse): Error {
  const refusal = refusalSchema.safeParse(body);
  if (refusal.success) {
    return new ApiRefusalError(status, refusal.data);
  }
  if (GATEWAY_STATUSES.includes(status)) {
    return new ApiUnreachableError(`A gateway responded with status ${status}`);
  }
  return new ApiInvalidResponseError(
    `Response with status ${status} does not match schema ErrorResponse`,
  );
}
