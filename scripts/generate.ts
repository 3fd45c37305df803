/** Generates the app's files that derive from the server's contract and reference data. */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString } from 'openapi-typescript';
import { parse as parseYaml } from 'yaml';
import { renderPhoneMetadata } from './phoneMetadata';

const HEADER =
  '// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
];

interface Schema {
  enum?: string[];
  properties?: Record<string, Record<string, unknown>>;
}

/** Maps each value of `source`, dropping the entries that map to `undefined` or to an empty object. */
function collectEntries<Value>(
  source: Record<string, Value>,
  select: (value: Value, key: string) => unknown,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(source)
      .map(([key, value]) => [key, select(value, key)])
      .filter(
        ([, value]) => value !== undefined && JSON.stringify(value) !== '{}',
      ),
  );
}

function collectLimits(
  property: Record<string, unknown>,
): Record<string, unknown> {
  return collectEntries(property, (value, keyword) => {
    if (keyword === 'items') {
      return collectLimits(value as Record<string, unknown>);
    }
    return LIMIT_KEYWORDS.includes(keyword) ? value : undefined;
  });
}

function renderConstraints(schemas: Record<string, Schema>): string {
  const limits = collectEntries(schemas, schema =>
    collectEntries(schema.properties ?? {}, collectLimits),
  );
  const enumValues = collectEntries(schemas, schema => schema.enum);
  return [
    `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
    `export const ENUM_VALUES = ${JSON.stringify(enumValues, null, 2)} as const;\n`,
  ].join('\n');
}

async function generateFiles(): Promise<void> {
  const contract = readFileSync('server/openapi.yaml', 'utf8');
  const types = await generateTypes(contract, {
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  writeFileSync('src/api/schema.generated.ts', HEADER + astToString(types));
  writeFileSync(
    'src/api/constraints.generated.ts',
    HEADER + renderConstraints(parseYaml(contract).components.schemas),
  );
  writeFileSync(
    'src/domain/phoneMetadata.generated.json',
    renderPhoneMetadata(),
  );
  copyFileSync(
    'server/internal/patient/name_variants.json',
    'src/domain/nameVariants.generated.json',
  );
}

void generateFiles();
