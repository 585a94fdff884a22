import type { User } from "@networking/core";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Page";
import { SettingRow, ToggleRow } from "@/components/SettingRow";
import { WhenPicker } from "@/components/WhenPicker";
import { hasAlerts } from "@/services/daily-alert";
import { openSystemSettings } from "@/services/links";
import { changeSettings } from "@/stores/account";
import { requestAlerts, useAlerts } from "@/stores/alerts-store";

/** Once the system has stopped asking, only its own settings can allow notifications. */
const allowAlerts = async () => (await requestAlerts()) || openSystemSettings();

function setNotifications(notificationsOn: boolean) {
  void changeSettings({ notificationsOn });
  if (notificationsOn) void requestAlerts();
}

export function DailySettings({ user }: { user: User }) {
  const { allowed } = useAlerts();
  return (
    <Section title="Recommendations">
      <SettingRow
        label="Daily time"
        helper={`New recommendations arrive at this time, in ${user.timeZone.replace(/_/g, " ")}.`}
      >
        <WhenPicker
          label="Daily time"
          mode="time"
          value={user.dailyTime}
          onChange={(dailyTime) => dailyTime && changeSettings({ dailyTime })}
        />
      </SettingRow>
      <ToggleRow
        label="Notifications"
        helper={`One a day${hasAlerts ? "" : ", in the phone app"}. It names nobody.`}
        value={user.notificationsOn}
        onChange={setNotifications}
      />
      {hasAlerts && user.notificationsOn && allowed === false && (
        <Notice
          tone="caution"
          text="This phone isn't letting the app notify you."
          actions={[{ label: "Allow notifications", onPress: allowAlerts }]}
        />
      )}
      <ToggleRow
        label="Include new people"
        helper="Suggests people you don't know yet, when few of your contacts fit a goal."
        value={user.includeNewPeople}
        onChange={(includeNewPeople) => changeSettings({ includeNewPeople })}
      />
    </Section>
  );
}
