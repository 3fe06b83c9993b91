/** An error whose `message` is already translated and is shown to the user as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
