import { loginSchema, registrationSchema } from "@networking/core";
import { useRef, useState } from "react";
import { Image, StyleSheet, type TextInput } from "react-native";
import { Button } from "@/components/Button";
import { ErrorText, Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { PageScroll } from "@/components/Page";
import { Words } from "@/components/Words";
import { errorsOf, type FormErrors, placeFailure } from "@/logic/form-errors";
import { signIn } from "@/stores/account";
import { useSession } from "@/stores/session-store";
import { colors, radius, size, space } from "@/theme";
import { useTask } from "../shared/use-task";
import { GoogleButton } from "./GoogleButton";

const MODES = {
  login: { schema: loginSchema, label: "Sign in", other: "register", offer: "Create an account" },
  register: { schema: registrationSchema, label: "Create account", other: "login", offer: "I already have an account" },
} as const;

export function SignInScreen() {
  const { serverInfo, expired } = useSession();
  const [modeName, setModeName] = useState<keyof typeof MODES>("login");
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const [errors, setErrors] = useState<FormErrors>({});
  const passwordInput = useRef<TextInput>(null);
  const mode = MODES[modeName];
  const isNew = modeName === "register";
  const demo = serverInfo?.demo;

  const submit = useTask(
    async () => {
      const parsed = mode.schema.safeParse({ email, password });
      setErrors(parsed.error ? errorsOf(parsed.error) : {});
      if (parsed.success) await signIn(modeName, parsed.data);
    },
    (failure) => setErrors(placeFailure(failure, ["email", "password"])),
  );
  const enterDemo = useTask(async () => demo && signIn("login", demo));

  function switchMode() {
    setModeName(mode.other);
    setErrors({});
  }

  return (
    <PageScroll>
      <Column style={styles.welcome}>
        <Row gap="md">
          <Image aria-hidden source={require("../../../assets/favicon.png")} style={styles.mark} />
          <Words variant="row">Networking Assistant</Words>
        </Row>
        <Words role="heading" variant="title">
          Know whom to contact next, and why
        </Words>
        <Words tone="quiet">
          Say what you're working on. Each day, see the people who can help, with the evidence.
        </Words>
      </Column>
      {expired && <Notice text="Your session has ended. Sign in again, and any unsynced edits will be sent." />}
      {demo && (
        <Column gap="xs">
          <Button label="Enter the demo" busy={enterDemo.busy} onPress={enterDemo.run} />
          <ErrorText message={enterDemo.failure?.message} />
        </Column>
      )}
      <Column>
        <Field
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          value={email}
          error={errors.email}
          onChangeText={setEmail}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <Field
          ref={passwordInput}
          label="Password"
          secureTextEntry
          autoComplete={isNew ? "new-password" : "current-password"}
          autoCapitalize="none"
          returnKeyType="go"
          hint={isNew ? "At least 8 characters." : undefined}
          value={password}
          error={errors.password}
          onChangeText={setPassword}
          onSubmitEditing={() => submit.run()}
        />
        <ErrorText message={errors.form} />
        <Button variant={demo ? "secondary" : "primary"} label={mode.label} busy={submit.busy} onPress={submit.run} />
        <Button variant="quiet" label={mode.offer} onPress={switchMode} />
      </Column>
      <GoogleButton serverInfo={serverInfo} />
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: space.xl * 2 },
  mark: {
    width: size.avatar,
    height: size.avatar,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
