export { FtoFormScreen as default } from "@/features/fto";
