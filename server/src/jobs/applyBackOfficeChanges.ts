// STUB
export async function applyBackOfficeChanges(): Promise<void> {}
