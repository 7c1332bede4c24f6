/** Long synchronous work. It yields its completed fraction wherever its caller may let the UI run. */
export type ProgressTask<Result> = Generator<number, Result, void>;
