import type { Job } from "@networking/core";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/theme";
import { dateLabel } from "@/utils/calendar";
import { joined } from "@/utils/words";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

function period({ start, end }: Job): string | undefined {
  if (start) return `${dateLabel(start)} – ${end ? dateLabel(end) : "now"}`;
  return end && `Until ${dateLabel(end)}`;
}

export function CareerTimeline({ jobs }: { jobs: Job[] }) {
  return (
    <Card>
      <Column gap="none">
        {jobs.map((job, index) => {
          const isLast = index === jobs.length - 1;
          return (
            <Row key={joined([job.title, job.company, job.start])} gap="md" align="stretch">
              <View style={styles.rail}>
                <View style={[styles.dot, !job.end && styles.current]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <Column gap="xs" fill style={!isLast && styles.job}>
                <Words variant="row">{job.title}</Words>
                <Words variant="note" tone="quiet">
                  {joined([job.company, period(job)])}
                </Words>
                {!!job.summary && <Words>{job.summary}</Words>}
              </Column>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center", gap: 6, paddingTop: 6 },
  dot: { width: 9, height: 9, borderRadius: radius.round, backgroundColor: colors.strongOutline },
  current: { backgroundColor: colors.accent },
  line: { flex: 1, width: 1, backgroundColor: colors.strongOutline },
  job: { paddingBottom: space.lg },
});
