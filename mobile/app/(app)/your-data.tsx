export { YourDataScreen as default } from "@/features/account";
