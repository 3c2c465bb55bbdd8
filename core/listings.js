/** Whether a listing takes someone new at the instant `now`: open, full, closed or cancelled. */
export function registrationState({ status, registrationDeadline, spotsLeft }, now) {
  if (status !== 'open') return status;
  if (registrationDeadline <= now) return 'closed';
  return spotsLeft === 0 ? 'full' : 'open';
}
