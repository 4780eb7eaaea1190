import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { countReadingCharacters, MAX_QUESTION_LENGTH, normalizeReadingText } from "@/lib/history/readingText";

interface QuestionFormProps {
  introduction: string;
  illustration: ReactNode;
  submitLabel: string;
  /** `question` is null when the field is blank. */
  onSubmit: (question: string | null) => void;
}

export function QuestionForm({ introduction, illustration, submitLabel, onSubmit }: QuestionFormProps): ReactNode {
  const { t } = useTranslation("history");
  const [question, setQuestion] = useState("");
  const characterCount = countReadingCharacters(question);
  const isTooLong = characterCount > MAX_QUESTION_LENGTH;
  return (
    <Card className="gap-4">
      <View aria-hidden className="items-center">
        {illustration}
      </View>
      <Text color="secondary" className="text-center">
        {introduction}
      </Text>
      <TextField
        multiline
        label={t("question.label")}
        placeholder={t("question.placeholder")}
        error={isTooLong ? t("tooLong", { characterCount, maxLength: MAX_QUESTION_LENGTH }) : undefined}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={question}
        onChangeText={setQuestion}
      />
      <Button label={submitLabel} disabled={isTooLong} onPress={() => onSubmit(normalizeReadingText(question))} />
      <UnsavedChangesGuard hasChanges={characterCount > 0} />
    </Card>
  );
}
