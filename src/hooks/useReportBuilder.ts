export function useReportBuilder(): void {}
