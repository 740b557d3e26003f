import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);

const anyRecordSchema = v.fallback(v.record(v.string(), v.unknown()), {});

type Schema<Output> = v.GenericSchema<unknown, Output>;

/** An invalid or missing field takes its value from `defaults`. */
export function createObjectSchema<Output extends object>(
  fieldSchemas: { [Field in keyof Output]: Schema<Output[Field]> },
  defaults: Output,
): Schema<Output> {
  return v.pipe(
    anyRecordSchema,
    v.transform(input => {
      const output = { ...defaults };
      for (const field in fieldSchemas) {
        const schema: Schema<Output[typeof field]> = fieldSchemas[field];
        const result = v.safeParse(schema, input[field]);
        if (result.success) {
          output[field] = result.output;
        }
      }
      return output;
    }),
  );
}

/** An invalid item is dropped. */
export function createListSchema<Item>(
  itemSchema: Schema<Item>,
): Schema<Item[]> {
  return v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform(items =>
      items.flatMap(item => {
        const result = v.safeParse(itemSchema, item);
        return result.success ? [result.output] : [];
      }),
    ),
  );
}

/** An entry with an invalid key or value is dropped. */
export function createRecordSchema<Value>(
  keySchema: Schema<string>,
  valueSchema: Schema<Value>,
): Schema<Record<string, Value>> {
  const entriesSchema = createListSchema(v.tuple([keySchema, valueSchema]));
  return v.pipe(
    anyRecordSchema,
    v.transform(input =>
      Object.fromEntries(v.parse(entriesSchema, Object.entries(input))),
    ),
  );
}
