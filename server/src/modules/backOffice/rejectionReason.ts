export function formatRejectionReason(rejectionReason: string | null): string {
  return rejectionReason
    ? `The awarding body's reason: ${rejectionReason}`
    : 'The awarding body gave no reason.';
}
