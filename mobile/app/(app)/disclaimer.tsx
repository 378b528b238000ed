export { DisclaimerScreen as default } from "@/features/account";
