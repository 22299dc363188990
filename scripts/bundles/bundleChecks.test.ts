import { findBundleErrors } from './bundleChecks';

const DATA_MODULES = [
  '__d(function(g,r,i,a,m,e,d){m.exports={topics:[]}},1,[]);',
  '__d(function(g,r,i,a,m,e,d){m.exports={cityRows:[]}},2,[]);',
].join('\n');

const validBundle = {
  code: `${DATA_MODULES}\n__d(function(g,r,i,a,m,e,d){e.get=()=>r(d[0]).topics},3,[1]);`,
  sourcePaths: ['index.js', 'src/app/App.tsx'],
  bytecodeSize: 3_500_000,
};

test('accepts a bundle at the size limit that requires its data inside a function', () => {
  expect(findBundleErrors(validBundle)).toEqual([]);
});

test('rejects bytecode above the size limit', () => {
  expect(findBundleErrors({ ...validBundle, bytecodeSize: 3_500_001 })).toEqual([
    'The bytecode has 3500001 bytes; the limit is 3500000',
  ]);
});

test.each(['dev/main.tsx', 'test/seeds.ts', 'node_modules/sql.js/dist/sql-wasm.js'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    expect(findBundleErrors({ ...validBundle, sourcePaths: [sourcePath] })).toEqual([
      `The bundle contains ${sourcePath}`,
    ]);
  },
);

test('rejects a top-level require of the city list', () => {
  const code = `${DATA_MODULES}\n__d(function(g,r,i,a,m,e,d){var c=r(d[1])},3,[9,2]);`;

  expect(findBundleErrors({ ...validBundle, code })).toEqual([
    'The module that exports "cityRows" is required at the top level of another module',
  ]);
});
