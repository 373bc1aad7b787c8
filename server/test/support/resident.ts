// A member who has used every feature, for the tests of what is exported and what is deleted.
import { authSubjectOf } from '../../src/features/auth/addresses';
import { testCard, uploadForm } from './pictures';
import { TEST_SETTINGS, type TestServer } from './server';
import { authorize, openSignIn, signIn, submit } from './sign-in';
import { area, freshRoom, joinRoom, postAs } from './sockets';

export async function settleIn(server: TestServer, name: string) {
  const email = `${name}@example.org`;
  const member = await signIn(server, email);
  const photo = await testCard(16, 16).jpeg().toBuffer();
  const upload = async () => (await member.post('/images', uploadForm(photo))).body.imageUrl;
  const profile = {
    username: `${name}_next_door`,
    bio: `The bio of ${name}`,
    photoUrl: await upload(),
  };
  await member.patch('/me', { ...profile, notifyCurrentArea: true });

  // Two sign-ins that were never finished.
  await authorize(server, email);
  await submit(server, (await openSignIn(server)).page, { email });

  const room = freshRoom();
  const phone = await joinRoom(member, room);
  const post = await phone.post(room, `Words of ${name}`, { imageUrl: await upload() });
  const elsewhere = await phone.post(freshRoom());
  const [label, deviceToken] = [`Home of ${name}`, `phone-of-${name}`];
  await member.post('/favorites', { ...area(room), label });
  await member.post('/device-tokens', { token: deviceToken, platform: 'ios' });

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
    label,
    deviceToken,
    await upload(),
  ];
  return { ...member, email, phone, post, likedReply, moderator, traces };
}
