export { ignoreSignInRedirect as redirectSystemPath } from "@/core/services/socialSignIn";
