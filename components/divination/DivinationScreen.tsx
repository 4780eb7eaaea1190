import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { UserTextCard } from "@/components/history/UserTextCard";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenFrame, ScreenScrollView } from "@/components/ui/Screen";
import type { GetRandomBytes } from "@/lib/random/randomDraws";
import { useServices } from "@/providers/ServicesContext";
import type { Reading, ReadingResult } from "@/stores/readingStore";

import { QuestionForm } from "./QuestionForm";
import { ReadingActions } from "./ReadingActions";

interface DivinationScreenProps<Result extends ReadingResult> {
  title: string;
  introduction: string;
  illustration: ReactNode;
  drawLabel: string;
  restartLabel: string;
  drawResult: (getRandomBytes: GetRandomBytes) => Result;
  renderResult: (result: Result) => ReactNode;
  /** Shown below the question form. */
  children?: ReactNode;
}

/** The flow that I Ching and tarot share: ask a question, draw a result, then save it or start again. */
export function DivinationScreen<Result extends ReadingResult>(props: DivinationScreenProps<Result>): ReactNode {
  const { title, introduction, illustration, drawLabel, restartLabel, drawResult, renderResult, children } = props;
  const { t } = useTranslation("history");
  const { clock, randomSource } = useServices();
  const [reading, setReading] = useState<Reading<Result> | null>(null);

  function drawReading(question: string | null): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    setReading({
      ...drawResult(randomSource.getRandomBytes),
      // The id is fixed at the draw, so that a repeated save cannot create a second record.
      id: randomSource.createUuid(),
      createdAt: new Date(clock.getNowMillis()).toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      question,
      note: null,
    });
  }

  return (
    <ScreenFrame
      title={title}
      actions={<IconButton icon="time-outline" label={t("title")} onPress={() => router.navigate("/history")} />}
    >
      {reading === null ? (
        <ScreenScrollView key="form">
          <QuestionForm
            introduction={introduction}
            illustration={illustration}
            submitLabel={drawLabel}
            onSubmit={drawReading}
          />
          {children}
        </ScreenScrollView>
      ) : (
        <>
          <ScreenScrollView key="result">
            {reading.question !== null && <UserTextCard title={t("question.title")} text={reading.question} />}
            {renderResult(reading)}
            <Disclaimer />
          </ScreenScrollView>
          <ReadingActions reading={reading} restartLabel={restartLabel} onRestart={() => setReading(null)} />
        </>
      )}
    </ScreenFrame>
  );
}
