import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type PostgresPool,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';
import type { DB } from './schema.generated';

/** Converts result columns only. The base class also copies each query's tree, which costs more than compiling it. */
class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  toSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

const camelCasePlugin = new CamelCaseResultPlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(camelCasePlugin.toSnakeCase(identifier));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** Identifiers are camelCase in TypeScript and snake_case in the database. */
export function createQueryBuilder(pool: PostgresPool): Kysely<DB> {
  return new Kysely<DB>({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCasePlugin] });
}
