export { googleSignIn as browserSocialSignIn } from "@/core/services/socialSignIn";
