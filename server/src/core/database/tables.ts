// The tables as Kysely sees them. The migrations create them.
import type {
  Author,
  Decision,
  DeviceToken,
  Geohash,
  Language,
  Me,
  MessageStatus,
  Precision,
  Quote,
  ReportReason,
  ThemeChoice,
} from '@hereabouts/common';
import type { Generated, Selectable } from 'kysely';

export interface Tables {
  installation: { secretFingerprint: string; epoch: Generated<string> };

  users: {
    id: Generated<string>;
    authSubject: string | null;
    username: string | null;
    bio: Generated<string>;
    photoUrl: string | null;
    language: Generated<Language>;
    theme: Generated<ThemeChoice>;
    notifyFavorites: Generated<boolean>;
    notifyCurrentArea: Generated<boolean>;
    postLifetimeDays: Me['postLifetimeDays'];
    moderator: Generated<boolean>;
    createdAt: Date;
    deletedAt: Date | null;
    deleteMessages: Generated<boolean>;
  };

  sessions: { id: Generated<string>; userId: string; tokenHash: string; lastUsedAt: Date };

  emailCodes: {
    ticketHash: string;
    codeHash: string;
    authSubject: string;
    tries: Generated<number>;
    expiresAt: Date;
  };

  codeCounters: { key: string; codes: number; expiresAt: Date };

  grants: {
    codeHash: string;
    authSubject: string;
    language: Language;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: Date;
  };

  suspensions: { id: Generated<string>; authSubject: string; createdAt: Date };

  rooms: { geohash: Geohash; revision: number };

  messages: {
    id: Generated<string>;
    geohash: Geohash;
    seq: number;
    revision: number;
    authorId: string | null;
    clientId: string | null;
    sendKey: string | null;
    text: string | null;
    imageUrl: string | null;
    imageWidth: number | null;
    imageHeight: number | null;
    imageThumbhash: string | null;
    imageAlt: string | null;
    replyToId: string | null;
    likeCount: Generated<number>;
    dislikeCount: Generated<number>;
    status: Generated<MessageStatus>;
    createdAt: Date;
  };

  /** A view. `toMessage` decides what of it may be shown. */
  messageDetails: Selectable<Tables['messages']> & {
    precision: Precision;
    author: Author | null;
    quote: Quote | null;
  };

  images: {
    url: string;
    width: number;
    height: number;
    thumbhash: string;
    uploaderId: string | null;
    expiresAt: Date | null;
    messageId: string | null;
  };

  votes: { messageId: string; userId: string; value: 1 | -1; createdAt: Date };

  favorites: {
    id: Generated<string>;
    userId: string;
    geohash: Geohash;
    precision: Generated<Precision>;
    label: Generated<string>;
    notify: Generated<boolean>;
    lastReadSeq: number;
    lastReadAt: Date;
    createdAt: Date;
  };

  lastAreas: { userId: string; geohash: Geohash };

  /** A view: favourites whose bell is on, and last areas. */
  followers: { userId: string; geohash: Geohash };

  deviceTokens: DeviceToken & { userId: string; sessionId: string; updatedAt: Date };

  pushThrottle: { key: string; quietUntil: Date; claimedBy: string | null };

  blocks: { blockerId: string; blockedId: string; createdAt: Date };

  reports: {
    id: Generated<string>;
    messageId: string;
    reporterId: string | null;
    reason: ReportReason;
    reviewed: Generated<boolean>;
    createdAt: Date;
  };

  decisions: {
    id: Generated<string>;
    action: Decision['action'] | 'lift';
    moderatorId: string | null;
    memberId: string | null;
    messageId: string | null;
    createdAt: Date;
  };
}
