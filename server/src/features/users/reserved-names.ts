// Names that would let a member pass for the people who run the service.
const ROLES = new Set([
  'admin',
  'administrator',
  'deleted',
  'deleteduser',
  'help',
  'mod',
  'moderation',
  'moderator',
  'official',
  'operator',
  'root',
  'security',
  'staff',
  'support',
  'system',
  'team',
]);

/** Case, digits and underscores disguise nothing: `Admin_1` is reserved, `badminton` is not. */
export function isReservedName(username: string): boolean {
  const letters = username.toLowerCase().replace(/[\d_]/g, '');
  return ROLES.has(letters) || /(?<!w|^t)hereabouts/.test(letters);
}
