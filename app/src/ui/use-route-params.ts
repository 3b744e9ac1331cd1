import { categorySchema } from '@lca/contract/categories';
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import * as z from 'zod';

/**
 * Search text, filters and sort, kept in the route so that a reload, Back and a copied link restore them. A link can
 * hold anything, so every field of `schema` needs a `catch`. Setting a field to undefined or '' removes it from the URL.
 */
export function useRouteParams<Params extends object>(
  schema: z.ZodType<Params>,
): [params: Params, setParams: (changes: Partial<Params>) => void] {
  const navigation = useNavigation();
  const { params = {} } = useRoute();

  function setParams(changes: Partial<Params>): void {
    const entries = Object.entries(changes).map(
      ([name, value]) => [name, value === '' ? undefined : value] as const,
    );
    navigation.dispatch(CommonActions.setParams(Object.fromEntries(entries)));
  }

  return [schema.parse(params), setParams];
}

export const categoryParamSchema = categorySchema.optional().catch(undefined);
