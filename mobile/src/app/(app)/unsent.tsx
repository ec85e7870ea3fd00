export { UnsentScreen as default } from "@/components/unsent/unsent-screen";
