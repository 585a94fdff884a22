import type { ServerInfo } from "@networking/core";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/Field";
import { Column } from "@/components/Layout";
import { Words } from "@/components/Words";
import { googleClientIdOf, useGooglePrompt } from "@/services/google-sign-in";
import { signInWithGoogle } from "@/stores/account";
import { useTask } from "../shared/use-task";

const LABEL = "Continue with Google";

function ReadyButton({ clientId }: { clientId: string }) {
  const prompt = useGooglePrompt(clientId);
  const task = useTask(async () => {
    const idToken = await prompt?.();
    if (idToken) await signInWithGoogle(idToken);
  });
  return (
    <Column gap="xs">
      <Button variant="secondary" label={LABEL} disabled={!prompt} busy={task.busy} onPress={task.run} />
      <ErrorText message={task.failure?.message} />
    </Column>
  );
}

export function GoogleButton({ serverInfo }: { serverInfo?: ServerInfo }) {
  const clientId = serverInfo && googleClientIdOf(serverInfo);
  // Google's hook throws without a client id, so it lives in a component of its own.
  if (clientId) return <ReadyButton clientId={clientId} />;
  return (
    <Column gap="xs">
      <Button variant="secondary" label={LABEL} disabled onPress={() => {}} />
      {serverInfo && (
        <Words variant="note" tone="quiet" style={{ textAlign: "center" }}>
          Google sign-in isn't set up on this server.
        </Words>
      )}
    </Column>
  );
}
