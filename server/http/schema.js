// Building blocks for routes' JSON schemas. They check shape only; the forms in `rules/` check the rest.
// Nothing is coerced, so every query parameter is a string.
import { MONTH_PATTERN, TIME_PATTERN } from '../../rules/localTime.js';

export const string = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };

/** PostgreSQL cannot store a NUL. */
export const text = { ...string, maxLength: 5000, pattern: '^[^\\u0000]*$' };
export const id = { ...text, maxLength: 100 };
export const date = { ...string, format: 'date', pattern: '^[12]' };
export const time = { ...string, pattern: TIME_PATTERN.source };
export const month = { ...string, pattern: MONTH_PATTERN.source };
/** The pattern leaves out the forms that the format allows and `Date` cannot read. */
export const instant = {
  ...string,
  format: 'date-time',
  pattern: '^[12]\\d{3}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-]\\d\\d:\\d\\d)$',
};

export const oneOf = (...values) => ({ ...string, enum: values });

export const nullable = (schema) => ({
  ...schema,
  type: [schema.type, 'null'],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

export const arrayOf = (items, limits) => ({ type: 'array', items, ...limits });

/** Properties that are not listed are dropped, from requests and from replies. */
export const object = (properties, required = []) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});

export const idParams = object({ id }, ['id']);

export const pageQuery = (filters) =>
  object({
    cursor: { ...string, maxLength: 4000 },
    limit: { ...string, pattern: '^[1-9]\\d{0,5}$' },
    ...filters,
  });

export const pageOf = (item) => object({ items: arrayOf(item), next: nullable(string) });

export const noContent = { type: 'null', description: 'Done' };

export const fileOf = (...contentTypes) => ({
  content: Object.fromEntries(
    contentTypes.map((type) => [type, { schema: { ...string, format: 'binary' } }]),
  ),
});
