export { TranslationFormScreen as default } from "@/features/translation";
