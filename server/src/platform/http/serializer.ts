import { serializerCompiler } from 'fastify-type-provider-zod';

/** A coalesced read answers a crowd with one object, which is then validated and encoded once. */
export const compileSerializer: typeof serializerCompiler = (route) => {
  const serialize = serializerCompiler(route);
  const jsonByOutput = new WeakMap<object, string>();
  return (output: object) => {
    const json = jsonByOutput.get(output) ?? serialize(output);
    jsonByOutput.set(output, json);
    return json;
  };
};
