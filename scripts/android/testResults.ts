export interface TestCounts {
  passed: number;
  failed: number;
}

/** Runs a check that returns its errors or throws, and prints the outcome. */
export function runCheck(name: string, findErrors: () => string[]): TestCounts {
  return runSuite(name, () => {
    const errors = findErrors();
    errors.forEach(error => console.error(error));
    return errors.length === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
  });
}

export async function runAsyncCheck(
  name: string,
  findErrors: () => Promise<string[]>,
): Promise<TestCounts> {
  const errors = await findErrors().catch((error: unknown) => [String(error)]);
  return runCheck(name, () => errors);
}

/** Runs a group of tests and prints the outcome. An exception counts as one failure. */
export function runSuite(name: string, runTests: () => TestCounts): TestCounts {
  let counts: TestCounts;
  try {
    counts = runTests();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    counts = { passed: 0, failed: 1 };
  }
  const total = counts.passed + counts.failed;
  console.log(`${counts.failed === 0 ? 'PASS' : 'FAIL'} ${name}${total > 1 ? ` (${total})` : ''}`);
  return counts;
}
