import type { UploadFile } from './apiClient';
import type { OPERATIONS } from './generated/operations';
import type { components, operations } from './generated/types';

export type SchemaName = keyof components['schemas'];
export type ApiSchema<Name extends SchemaName> = components['schemas'][Name];
export type ApiErrorCode = ApiSchema<'ErrorCode'>;
export type OperationId = keyof operations;

/** The body of an operation's successful response, or undefined when it has none. */
export type OperationResult<Id extends OperationId> =
  (typeof OPERATIONS)[Id]['responseSchemaName'] extends infer Name extends
    SchemaName
    ? ApiSchema<Name>
    : undefined;

interface OptionNameByLocation {
  path: 'pathParameters';
  query: 'query';
  header: 'headers';
}

/** Renames OpenAPI's parameter locations, keeping each one required or optional. */
type ParameterOptions<Parameters> = {
  [
    Location in keyof Parameters as OptionNameByLocation[Location &
      keyof OptionNameByLocation]
  ]: Parameters[Location];
};

type OptionalBodyOptions<Operation> = Operation extends { requestBody?: never }
  ? unknown
  : Operation extends {
        requestBody?: { content: { 'application/json': infer Body } };
      }
    ? { body?: Body }
    : never;

type BodyOptions<Operation> = Operation extends {
  requestBody: { content: infer Content };
}
  ? Content extends { 'application/json': infer Body }
    ? { body: Body }
    : { file: UploadFile }
  : OptionalBodyOptions<Operation>;

export interface CancellationOptions {
  /** Defaults to 20,000. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type OperationOptions<Id extends OperationId> = CancellationOptions &
  ParameterOptions<operations[Id]['parameters']> &
  BodyOptions<operations[Id]>;
