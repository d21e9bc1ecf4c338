const { parseSync, traverse } = require('@babel/core');

function parseCall(moduleName, reference) {
  const member = reference.parentPath;
  if (!member.isMemberExpression() || member.key !== 'callee') {
    throw new Error(`Use ${moduleName} only as ${moduleName}.method(…)`);
  }
  return {
    moduleName,
    methodName: member.node.property.name,
    argumentCount: member.parent.arguments.length,
  };
}

function parseDeclarator({ node, scope }) {
  if (node.id?.type !== 'ObjectPattern') {
    throw new Error('Use NativeModules only as const { Name } = NativeModules');
  }
  return node.id.properties.flatMap(({ key, value }) =>
    scope
      .getBinding(value.name)
      .referencePaths.map(reference => parseCall(key.name, reference)),
  );
}

/**
 * Returns `{ moduleName, methodName, argumentCount }` for each native call in
 * `source`. Throws for a use of a module that would hide a call from the check.
 */
function parseAdapter(source) {
  const calls = [];
  traverse(parseSync(source, { configFile: false }), {
    ReferencedIdentifier({ node, parentPath }) {
      if (node.name === 'NativeModules') {
        calls.push(...parseDeclarator(parentPath));
      }
    },
  });
  return calls;
}

module.exports = { parseAdapter };
