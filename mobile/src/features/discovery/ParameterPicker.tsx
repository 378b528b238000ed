import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  EmptyState,
  SearchField,
  SectionFallback,
  SelectableRow,
  Sheet,
  useSheet,
  ValueRow,
} from "@/shared/components";
import { MagnifierFigure } from "@/shared/figures";

import { useTrizParametersQuery } from "./hooks";
import { searchParameters } from "./parameterSearch";

interface SelectionProps {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A form row for one side of the contradiction. It opens a searchable list of the parameters. */
export function ParameterPicker({
  side,
  value,
  onChange,
}: SelectionProps & { side: "improving" | "worsening" }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [search, setSearch] = useState("");
  const selectedParameter = useTrizParametersQuery().data?.find(({ number }) => number === value);
  const fallbackLabel =
    value === null
      ? t("discovery.form.choose")
      : t("discovery.form.parameterNumber", { number: value });

  function openSheet(): void {
    setSearch("");
    sheet.open();
  }

  function selectParameter(number: number | null): void {
    onChange(number);
    sheet.close();
  }

  return (
    <>
      <ValueRow
        label={t(`discovery.${side}`)}
        value={selectedParameter?.name ?? fallbackLabel}
        onPress={openSheet}
      />
      <Sheet
        controller={sheet}
        title={t(`discovery.form.questions.${side}`)}
        isFullHeight
        header={
          <SearchField label={t("discovery.form.search")} value={search} onChangeText={setSearch} />
        }
        footer={
          value !== null && (
            <Button
              variant="secondary"
              isCompact
              label={t("discovery.form.clear")}
              onPress={() => selectParameter(null)}
            />
          )
        }
      >
        <ParameterList search={search} value={value} onChange={selectParameter} />
      </Sheet>
    </>
  );
}

function ParameterList({
  search,
  value,
  onChange,
}: SelectionProps & { search: string }): ReactNode {
  const { t } = useTranslation();
  const query = useTrizParametersQuery();
  if (!query.data) return <SectionFallback query={query} />;
  const parameters = searchParameters(query.data, search);
  if (parameters.length === 0) {
    return (
      <EmptyState
        figure={<MagnifierFigure />}
        title={t("discovery.form.noMatchTitle")}
        message={t("discovery.form.noMatchMessage")}
      />
    );
  }
  return (
    <View role="radiogroup">
      {parameters.map(({ number, name, explanation }) => (
        <SelectableRow
          key={number}
          label={`${number}. ${name}`}
          description={explanation}
          isSelected={number === value}
          onPress={() => onChange(number)}
        />
      ))}
    </View>
  );
}
