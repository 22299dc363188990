export const DATABASE_TIMEOUT_MS = 4000;

export class TimeoutError extends Error {
  constructor() {
    super(`The database did not respond within ${DATABASE_TIMEOUT_MS} ms`);
  }
}

export function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError()), DATABASE_TIMEOUT_MS);
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
