import { findBundleErrors } from './bundles/bundleChecks';
import { compileBundle } from './bundles/compileBundle';

for (const platform of ['android', 'ios'] as const) {
  const bundle = compileBundle(platform);
  const megabytes = (bundle.bytecodeSize / 1e6).toFixed(2);
  console.log(`${platform}: ${bundle.sourcePaths.length} modules, ${megabytes} MB of bytecode`);
  for (const error of findBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
