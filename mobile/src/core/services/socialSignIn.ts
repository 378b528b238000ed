export type SocialSignIn = object;
export const googleSignIn: SocialSignIn = {};
