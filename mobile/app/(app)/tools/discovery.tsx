export { DiscoveryFormScreen as default } from "@/features/discovery";
