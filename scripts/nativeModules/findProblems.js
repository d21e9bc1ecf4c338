function checkCall({ moduleName, methodName, argumentCount }, nativeModules) {
  const nativeModule = nativeModules.find(
    candidate => candidate.moduleName === moduleName,
  );
  if (!nativeModule) {
    return [`${moduleName}: no Kotlin module has this NAME`];
  }
  const method = nativeModule.methods.find(
    candidate => candidate.methodName === methodName,
  );
  if (!method) {
    return [`${moduleName}.${methodName}: no @ReactMethod has this name`];
  }
  if (method.argumentCount !== argumentCount) {
    return [
      `${moduleName}.${methodName}: argument count is ${argumentCount} in the adapter and ${method.argumentCount} in Kotlin`,
    ];
  }
  return [];
}

function checkMethodsAreCalled({ moduleName, methods }, calls) {
  const calledNames = calls
    .filter(call => call.moduleName === moduleName)
    .map(call => call.methodName);
  return methods
    .filter(({ methodName }) => !calledNames.includes(methodName))
    .map(
      ({ methodName }) => `${moduleName}.${methodName}: no adapter calls it`,
    );
}

function checkRegistrations(nativeModules, kotlinFiles) {
  const registeredNames = kotlinFiles.flatMap(
    file => file.registeredClassNames,
  );
  return nativeModules
    .filter(({ className }) => !registeredNames.includes(className))
    .map(({ className }) => `${className}: not registered in ThrumPackage`);
}

function checkManifest({ kotlinFiles, manifestClassNames }) {
  const classNames = kotlinFiles.flatMap(file => file.classNames);
  return manifestClassNames
    .filter(name => !classNames.includes(name))
    .map(name => `${name}: the manifest names a class that does not exist`);
}

/** Returns one message for each mismatch in the result of `readProject`. */
function findProblems({ calls, app, wear }) {
  const nativeModules = app.kotlinFiles.flatMap(
    file => file.nativeModule ?? [],
  );
  if (nativeModules.every(({ methods }) => methods.length === 0)) {
    return ['Found no @ReactMethod in android/app'];
  }
  return [
    ...calls.flatMap(call => checkCall(call, nativeModules)),
    ...nativeModules.flatMap(nativeModule =>
      checkMethodsAreCalled(nativeModule, calls),
    ),
    ...checkRegistrations(nativeModules, app.kotlinFiles),
    ...checkManifest(app),
    ...checkManifest(wear),
  ];
}

module.exports = { findProblems };
