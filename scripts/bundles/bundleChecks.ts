import { parseSync, traverse } from '@babel/core';

import type { CompiledBundle } from './compileBundle';

const MAXIMUM_BYTECODE_SIZE = 3_500_000;

const DEVELOPMENT_PATH =
  /^(dev|test|e2e|scripts)\/|node_modules\/(sql\.js|react-native-web|react-dom)\//;

// The first key of each generated file that start-up must not evaluate.
const LAZY_DATA_KEYS = ['topics', 'cityRows'];

// Metro ends each module's line with its ID and the IDs of its dependencies.
const MODULE_SUFFIX = /,(\d+),\[([\d,]*)\]\);$/;

/** Whether the module on `line` requires `moduleId` outside all of its own functions. */
function isRequiredEagerly(line: string, moduleId: string): boolean {
  const dependencyIndex = MODULE_SUFFIX.exec(line)?.[2]?.split(',').indexOf(moduleId) ?? -1;
  if (dependencyIndex === -1) {
    return false;
  }
  let isEager = false;
  traverse(parseSync(line, { babelrc: false, configFile: false })!, {
    NumericLiteral(literal) {
      const isIndex = literal.key === 'property' && literal.node.value === dependencyIndex;
      isEager ||= isIndex && !literal.getFunctionParent()?.getFunctionParent();
    },
  });
  return isEager;
}

function findLazyDataErrors(code: string): string[] {
  const lines = code.split('\n');
  return LAZY_DATA_KEYS.flatMap(key => {
    const dataLine = lines.find(line => line.includes(`.exports={${key}:`));
    const moduleId = MODULE_SUFFIX.exec(dataLine ?? '')?.[1];
    if (moduleId === undefined) {
      return `No module exports "${key}"`;
    }
    return lines.some(line => isRequiredEagerly(line, moduleId))
      ? `The module that exports "${key}" is required at the top level of another module`
      : [];
  });
}

export function findBundleErrors({ code, sourcePaths, bytecodeSize }: CompiledBundle): string[] {
  return [
    ...(bytecodeSize > MAXIMUM_BYTECODE_SIZE
      ? [`The bytecode has ${bytecodeSize} bytes; the limit is ${MAXIMUM_BYTECODE_SIZE}`]
      : []),
    ...sourcePaths
      .filter(sourcePath => DEVELOPMENT_PATH.test(sourcePath))
      .map(sourcePath => `The bundle contains ${sourcePath}`),
    ...findLazyDataErrors(code),
  ];
}
