const STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;
const PACKAGE_NAME = /^package (\S+)/m;
const CLASS_NAME = /\bclass (\w+)/g;
const MODULE_NAME = /\bclass (\w+Module)\b[\s\S]*?const val NAME = "(\w+)"/;
const REACT_METHOD = /@ReactMethod\b[\s\S]*?\bfun (\w+)\(([^)]*)\)/g;
const REGISTRATION = /\b(\w+)\.NAME to ::\1\b/g;

function findNames(code, regex) {
  return [...code.matchAll(regex)].map(([, name]) => name);
}

// React Native supplies a trailing Promise, so JavaScript does not pass it.
function countArguments(parameterList) {
  const types = findNames(parameterList, /:\s*(\w+)/g);
  return types.at(-1) === 'Promise' ? types.length - 1 : types.length;
}

function parseNativeModule(code) {
  const match = code.match(MODULE_NAME);
  if (match === null) {
    return null;
  }
  const [, className, moduleName] = match;
  const methods = [...code.matchAll(REACT_METHOD)].map(
    ([, methodName, parameterList]) => ({
      methodName,
      argumentCount: countArguments(parameterList),
    }),
  );
  return { className, moduleName, methods };
}

/** Returns the classes, the native module (or null) and the registrations in `source`. */
function parseKotlin(source) {
  const code = source.replace(STRING_OR_COMMENT, '$1');
  const [, packageName] = code.match(PACKAGE_NAME);
  return {
    classNames: findNames(code, CLASS_NAME).map(
      name => `${packageName}.${name}`,
    ),
    nativeModule: parseNativeModule(code),
    registeredClassNames: findNames(code, REGISTRATION),
  };
}

module.exports = { parseKotlin };
