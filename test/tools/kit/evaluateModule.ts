import vm from 'node:vm';

/** Runs CommonJS `code` with `variables` in scope, and returns its exports. */
export function evaluateModule<Exports>(
  code: string,
  variables: Record<string, unknown> = {},
): Exports {
  const scope = {...variables, require, module: {exports: {}}};
  vm.compileFunction(code, Object.keys(scope))(...Object.values(scope));
  return scope.module.exports as Exports;
}
