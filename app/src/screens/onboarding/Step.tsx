import type { ReactNode } from "react";
import { Bar } from "@/components/Bar";
import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { Page, PageScroll } from "@/components/Page";
import { Words } from "@/components/Words";

const STEP_COUNT = 3;

interface Props {
  number: number;
  title: string;
  body: string;
  onSkip?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function Step({ number, title, body, onSkip, footer, children }: Props) {
  return (
    <Page
      leading={<Words variant="label" tone="quiet">{`Step ${number} of ${STEP_COUNT}`}</Words>}
      trailing={onSkip && <Button variant="quiet" label="Skip" onPress={onSkip} />}
      pinned={<Bar share={number / STEP_COUNT} />}
      footer={footer}
    >
      <PageScroll>
        <Column gap="sm">
          <Words role="heading" variant="title">
            {title}
          </Words>
          <Words tone="quiet">{body}</Words>
        </Column>
        {children}
      </PageScroll>
    </Page>
  );
}
