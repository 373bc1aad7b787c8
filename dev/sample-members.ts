// The invented members of the sample data.
export const SAMPLE_BIOS = {
  marta_k: 'Always by the canal, usually with a camera.',
  jonas_b: 'Fixes bikes. Borrows ladders.',
  aylin: 'Born here, still finding new courtyards.',
  noor_mod: 'One of the moderators. Be kind, we all share a pavement.',
  tomasz: 'Early shift at the bakery, so asleep by nine.',
  greta_grows: 'Forty plants, one balcony.',
  luca_r: 'New in town and asking too many questions.',
  oma_inge: 'Same flat since 1974.',
  kwame: 'Five-a-side, jollof, long walks with Biscuit the dog.',
  mei_lin: 'Night nurse. Knows what is open at four.',
  felix_rad: 'Everywhere is twenty minutes by bike.',
  sofia_v: 'Two children, one cargo bike, no spare time.',
  deals4u: 'Best prices!!!',
};
export type SampleName = keyof typeof SAMPLE_BIOS;

export const MODERATOR: SampleName = 'noor_mod';

/** The members whom the dev panel signs in. */
export const TEST_LOGINS: SampleName[] = ['marta_k', 'jonas_b', 'aylin', MODERATOR];

export const addressOf = (name: SampleName) => `${name}@example.org`;
