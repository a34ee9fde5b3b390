import openApi from '../server/openapi.json';

const API_PATHS = openApi.paths;
export const API_INFO = openApi.info;
export const API_SCHEMAS = openApi.components.schemas;

/** Returns the alternatives of `schema`, with references resolved. */
export function listSchemaVariants(schema) {
  if (schema.$ref) return listSchemaVariants(API_SCHEMAS[schema.$ref.split('/').at(-1)]);
  return schema.anyOf?.flatMap(listSchemaVariants) ?? [schema];
}

/** Returns undefined if the API has no such route. */
export function findOperation(method: string, pathname: string) {
  const template = Object.keys(API_PATHS).find((path) =>
    new RegExp(`^${path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return API_PATHS[template]?.[method.toLowerCase()];
}

/** Returns the fields of `body` for which the API answers 422. */
export function listUnknownFields(method: string, pathname: string, body: object | null) {
  const schema = findOperation(method, pathname)?.requestBody?.content['application/json']?.schema;
  const knownFields = listSchemaVariants(schema ?? {}).flatMap(({ properties = {} }) =>
    Object.keys(properties),
  );
  return Object.keys(body ?? {}).filter((name) => !knownFields.includes(name));
}
