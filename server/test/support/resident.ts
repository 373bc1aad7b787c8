// A member who has used every feature, for the tests of what is exported and what is deleted.
import { authSubjectOf } from '../../src/features/auth/addresses';
import { TEST_SETTINGS, type TestServer } from './server';
import { authorize, openSignIn, signIn, submit } from './sign-in';
import { freshRoom, joinRoom, postAs } from './sockets';

export async function settleIn(server: TestServer, name: string) {
  const email = `${name}@example.org`;
  const profile = { username: `${name}_next_door`, bio: `The bio of ${name}` };
  const member = await signIn(server, email);
  await member.patch('/me', { ...profile, notifyCurrentArea: true });

  // Two sign-ins that were never finished.
  await authorize(server, email);
  await submit(server, (await openSignIn(server)).page, { email });

  const room = freshRoom();
  const phone = await joinRoom(member, room);
  const post = await phone.post(room, `Words of ${name}`);
  const elsewhere = await phone.post(freshRoom());

  const moderator = await server.member({ moderator: true });
  const likedReply = await postAs(moderator, room, 'Welcome', { replyToId: post.id });
  await phone.vote(likedReply.id, 1);
  await member.post(`/messages/${likedReply.id}/reports`, { reason: 'other' });
  await member.put(`/blocks/${moderator.id}`);
  await moderator.put(`/blocks/${member.id}`);
  await moderator.post(`/messages/${post.id}/reports`, { reason: 'spam' });
  await moderator.post(`/moderation/messages/${post.id}/decisions`, { action: 'restore' });

  const traces = [
    member.id,
    authSubjectOf(TEST_SETTINGS.SECRET, email),
    ...Object.values(profile),
    post.clientId,
    elsewhere.clientId,
  ];
  return { ...member, email, phone, post, elsewhere, likedReply, moderator, traces };
}
