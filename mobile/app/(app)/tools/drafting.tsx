export { DraftingFormScreen as default } from "@/features/drafting";
