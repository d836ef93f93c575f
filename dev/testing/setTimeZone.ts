import { runInThisContext } from 'node:vm';

/** Runs the tests of the enclosing `describe` block in the IANA time zone `timeZone`. */
export function setTimeZone(timeZone: string): void {
  // Jest gives each test file a copy of process.env, and Date ignores changes to the copy.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) {
      delete environment.TZ;
    } else {
      environment.TZ = originalTimeZone;
    }
  });
}
