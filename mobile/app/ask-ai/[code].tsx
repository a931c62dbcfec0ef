import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ScrollContent } from "@/components/ScrollContent";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackScreen } from "@/components/StackScreen";
import { HistoryPlaceholder } from "@/components/stock/HistoryPlaceholder";
import { PromptActions } from "@/components/stock/PromptActions";
import { StockDetailLoader } from "@/components/stock/StockDetailLoader";
import type { StockDetailResult } from "@/services/stockDetails";
import { buildAiPrompt, type Question, QUESTIONS } from "@/utils/aiPrompt";
import { formatDate } from "@/utils/formatDate";

/** The prompt comes from one download alone, so that its date, rows and totals agree. */
function PromptPreview({ detail, history, error }: StockDetailResult): ReactElement {
  const { t, i18n } = useTranslation();
  const [question, setQuestion] = useState<Question>("positioning");
  const prompt = history ? buildAiPrompt({ t, language: i18n.language }, history, question) : "";
  return (
    <StackScreen
      title={t("askAi.title")}
      subtitle={`${detail.stock.code} ${detail.stock.name}`}
      actions={<PromptActions prompt={prompt} />}
    >
      <ScrollContent>
        {history && history !== detail && (
          <Banner icon="time-outline" message={t("askAi.outdated", { date: formatDate(history.dataDate) })} />
        )}
        <SegmentedControl
          values={QUESTIONS}
          selected={question}
          getLabel={(value) => t(`askAi.questions.${value}`)}
          onSelect={setQuestion}
        />
        <AppText variant="caption">{t("askAi.hint")}</AppText>
        {history ? (
          <Card>
            <AppText selectable variant="caption" color="text">
              {prompt}
            </AppText>
          </Card>
        ) : (
          <HistoryPlaceholder error={error} height={420} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export default function AskAiScreen(): ReactElement {
  return <StockDetailLoader>{(result) => <PromptPreview {...result} />}</StockDetailLoader>;
}
