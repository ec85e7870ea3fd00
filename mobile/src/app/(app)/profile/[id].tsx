export { ProfileScreen as default } from "@/components/profiles/profile-screen";
