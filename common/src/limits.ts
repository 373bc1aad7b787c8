// The product's stated limits. Lengths count code points.
export const LIMITS = {
  messageLength: 1000,
  messagesPerMinute: 10,
  historyPage: 50,
  usernameMinLength: 3,
  usernameMaxLength: 20,
  bioLength: 160,
  imageEdge: 1600,
  imageBytes: 5_000_000,
  imagePixels: 50_000_000,
  imageAltLength: 300,
  imageCovers: 50,
  favorites: 20,
  favoriteLabelLength: 40,
  /** Unread counts stop here, and the app shows "99+". */
  unreadCount: 100,
  reportsToHide: 3,
  activityParents: 32,
} as const;
