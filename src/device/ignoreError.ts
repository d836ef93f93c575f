/** For effects that play does not depend on and that a device may refuse, such as during a call. */
export function ignoreError(): void {}
