export { SignInScreen as default } from "@/components/session/sign-in-screen";
