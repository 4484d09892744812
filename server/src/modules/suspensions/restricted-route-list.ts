/** The routes through which an account reaches another person. */
export const RESTRICTED_ROUTES = [
  'POST /requests',
  'POST /requests/:id/messages',
  'POST /inbox/:id/accept',
  'POST /inbox/:id/decline',
  'PUT /me/profile/visibility',
];
