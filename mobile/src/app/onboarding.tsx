import { OnboardingScreen } from "@/components/session/onboarding-screen";
import { useSession } from "@/hooks/use-session";

export default function Onboarding() {
  const { sessionId } = useSession();
  return sessionId ? <OnboardingScreen key={sessionId} /> : null;
}
